package ticket_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
	"bohni/server/internal/ticket"
)

type object = testutil.Object

func getTicketPath(id uuid.UUID) string {
	return "/tickets/" + id.String()
}

func getTicket(user *testutil.User, id uuid.UUID) api.SupportTicketDetail {
	return testutil.Decode[api.SupportTicketDetail](user.Get(getTicketPath(id)), http.StatusOK)
}

func listTicketIDs(user *testutil.User, query string) ([]uuid.UUID, *string) {
	list := testutil.Decode[api.SupportTicketList](user.Get("/tickets"+query), http.StatusOK)
	var ids []uuid.UUID
	for _, item := range list.Items {
		ids = append(ids, item.ID)
	}
	return ids, list.NextCursor
}

func postMessage(user *testutil.User, id uuid.UUID, body object) *testutil.Response {
	return user.Post(getTicketPath(id)+"/messages", body)
}

func TestNewTicketKeepsItsTextAndTransaction(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	transactionID := env.Pay(owner, 25000)

	created := testutil.Decode[api.SupportTicket](owner.Post("/tickets", object{
		"subject": "  पैसा नहीं आया ", "message": "<b>x</b>\r\n'; --", "transactionId": transactionID,
	}), http.StatusCreated)

	actual := getTicket(owner, created.ID)
	assert.Equal(t, "पैसा नहीं आया", actual.Subject)
	assert.Equal(t, api.TicketStatusOpen, actual.Status)
	assert.Equal(t, &transactionID, actual.TransactionID)
	assert.Equal(t, owner.Username, actual.Username)
	require.Len(t, actual.Messages, 1)
	assert.Equal(t, "<b>x</b>\n'; --", actual.Messages[0].Body)
}

func TestEveryInvalidFieldOfATicketIsReported(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := owner.Post("/tickets", object{
		"subject": " ", "message": strings.Repeat("क", ticket.MaxBodyLength+1), "transactionId": env.Pay(env.RegisterMerchant(), 100),
	}).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	expected := map[string]api.FieldErrorCode{"subject": "required", "message": "too_long", "transactionId": "not_found"}
	assert.Equal(t, &expected, actual.FieldErrors)
}

func TestParallelRetriesCreateOneTicket(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := object{"requestId": testutil.NewRequestID(), "subject": "Refund", "message": "Paid twice."}

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { owner.Post("/tickets", body).RequireStatus(http.StatusCreated) })
	}
	requests.Wait()

	assert.Equal(t, 1, env.CountRows("support_tickets", "true"))
	assert.Equal(t, 1, env.CountRows("ticket_messages", "true"))
}

func TestRequestIDOfAnotherTicketConflicts(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := object{"requestId": testutil.NewRequestID(), "subject": "Refund", "message": "Paid twice."}
	owner.Post("/tickets", body).RequireStatus(http.StatusCreated)

	env.RegisterMerchant().Post("/tickets", body).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
	body["message"] = "Paid three times."
	owner.Post("/tickets", body).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
}

func TestRetriedMessageIsStoredOnce(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	body := object{"requestId": testutil.NewRequestID(), "body": "Any news?"}
	expected := testutil.Decode[api.TicketMessage](postMessage(owner, id, body), http.StatusCreated)

	actual := testutil.Decode[api.TicketMessage](postMessage(owner, id, body), http.StatusCreated)

	assert.Equal(t, expected, actual)
	assert.Len(t, getTicket(owner, id).Messages, 2)
}

func TestTicketsArePagedNewestFirst(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	oldest, middle, newest := owner.CreateTicket().ID, owner.CreateTicket().ID, owner.CreateTicket().ID

	firstPage, cursor := listTicketIDs(owner, "?limit=2")
	secondPage, _ := listTicketIDs(owner, "?limit=2&cursor="+*cursor)

	assert.Equal(t, []uuid.UUID{newest, middle}, firstPage)
	assert.Equal(t, []uuid.UUID{oldest}, secondPage)
}

func TestCashierListsOwnTicketsAndOwnerListsAll(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	ownerTicketID, cashierTicketID := owner.CreateTicket().ID, cashier.CreateTicket().ID

	forOwner, _ := listTicketIDs(owner, "")
	forCashier, _ := listTicketIDs(cashier, "")

	assert.Equal(t, []uuid.UUID{cashierTicketID, ownerTicketID}, forOwner)
	assert.Equal(t, []uuid.UUID{cashierTicketID}, forCashier)
}

func TestCashierCannotLinkYesterdaysTransaction(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	transactionID := env.Pay(owner, 25000)
	env.Clock.Advance(24 * time.Hour)

	response := cashier.Post("/tickets", object{"subject": "Refund", "message": "Paid twice.", "transactionId": transactionID})

	response.RequireFieldError("transactionId", api.FieldErrorCodeNotFound)
}

func TestCashierLosesTheTransactionLinkTheNextDay(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	body := object{"subject": "Refund", "message": "Paid twice.", "transactionId": env.Pay(owner, 25000)}
	id := testutil.Decode[api.SupportTicket](cashier.Post("/tickets", body), http.StatusCreated).ID

	env.Clock.Advance(24 * time.Hour)

	assert.Nil(t, getTicket(cashier, id).TransactionID)
	assert.NotNil(t, getTicket(owner, id).TransactionID)
}

func TestClosedTicketRefusesAMessage(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	require.NoError(t, ticket.Close(env.DB, env.App.Publisher, id))

	postMessage(owner, id, object{"body": "One more thing"}).RequireError(http.StatusConflict, api.ErrorCodeTicketClosed)
}

func TestUnansweredTicketsAreLimited(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	for range ticket.MaxOpenTicketsPerUser {
		owner.CreateTicket()
	}

	owner.Post("/tickets", object{"subject": "Refund", "message": "Paid twice."}).RequireError(http.StatusConflict, api.ErrorCodeLimitReached)
}

func TestMessagesOfATicketAreLimited(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	env.ExecuteSQL("INSERT INTO ticket_messages (ticket_id, author, body) SELECT ?, 'merchant', 'text' FROM generate_series(2, ?)",
		id, ticket.MaxMessagesPerTicket)

	postMessage(owner, id, object{"body": "One more thing"}).RequireError(http.StatusConflict, api.ErrorCodeLimitReached)
}
