package ticket_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
	"bohni/server/internal/ticket"
)

const replyBody = "We have credited it."

func insertAgentReply(env *testutil.Env, ticketID uuid.UUID) {
	env.ExecuteSQL("INSERT INTO ticket_messages (ticket_id, author, body) VALUES (?, 'agent', ?)", ticketID, replyBody)
}

func TestSQLReplyMarksTheTicketAnsweredAndUnread(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID

	insertAgentReply(env, id)

	actual := getTicket(owner, id)
	assert.Equal(t, api.TicketStatusAnswered, actual.Status)
	assert.True(t, actual.HasUnreadReply)
	require.Len(t, actual.Messages, 2)
	assert.Equal(t, replyBody, actual.Messages[1].Body)
}

func TestSQLReplyLeavesAClosedTicketClosed(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	require.NoError(t, ticket.Close(env.DB, env.App.Publisher, id))

	insertAgentReply(env, id)

	assert.Equal(t, api.TicketStatusClosed, getTicket(owner, id).Status)
}

func TestMerchantMessageReopensAnAnsweredTicket(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	insertAgentReply(env, id)

	postMessage(owner, id, object{"body": "Still missing."}).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.TicketStatusOpen, getTicket(owner, id).Status)
}

func TestReadMarkerBelongsToOneUser(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	id := cashier.CreateTicket().ID
	insertAgentReply(env, id)

	owner.Post(getTicketPath(id)+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, getTicket(owner, id).HasUnreadReply)
	assert.True(t, getTicket(cashier, id).HasUnreadReply)
}

func TestLaterReplyMakesAReadTicketUnread(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	insertAgentReply(env, id)
	owner.Post(getTicketPath(id)+"/read", nil).RequireStatus(http.StatusNoContent)

	insertAgentReply(env, id)

	assert.True(t, getTicket(owner, id).HasUnreadReply)
}

func TestReplyInsertedBeforeJobsStartIsPushed(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateTicket().ID
	socket := owner.OpenSocket()
	insertAgentReply(env, id)

	env.StartJobs()

	actual := testutil.ReadEvent[api.TicketMessage](socket, live.TicketReply)
	assert.Equal(t, getTicket(owner, id).Messages[1], actual)
}

func countReplyEvents(env *testutil.Env, socket *testutil.Socket, businessID uuid.UUID) int {
	replyCount := 0
	for _, event := range env.DrainEvents(socket, businessID) {
		if event.Type == live.TicketReply {
			replyCount++
		}
	}
	return replyCount
}

func TestTwoInstancesPushAReplyOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	second := env.StartSecondInstance()
	socket := owner.OpenSocket()
	insertAgentReply(env, owner.CreateTicket().ID)

	var runs sync.WaitGroup
	for _, instance := range []*testutil.Env{env, second, env, second} {
		runs.Go(func() { instance.RunJob(ticket.ReplyJobName) })
	}
	runs.Wait()

	assert.Equal(t, 1, countReplyEvents(env, socket, owner.BusinessID))
}

func TestReplyIsNotPushedToAnotherCashier(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	author, other := env.InviteCashier(owner), env.InviteCashier(owner)
	authorSocket, otherSocket := author.OpenSocket(), other.OpenSocket()
	insertAgentReply(env, author.CreateTicket().ID)

	env.RunJob(ticket.ReplyJobName)

	assert.Empty(t, env.DrainEvents(otherSocket, owner.BusinessID))
	assert.Equal(t, 1, countReplyEvents(env, authorSocket, owner.BusinessID))
}

func TestReplyStaysUnpublishedWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	redis := testutil.StartProxy(t, testdb.GetRedisURL())
	redis.Stop()
	env := testutil.Start(t, testutil.WithVariable("REDIS_URL", redis.URL))
	insertAgentReply(env, env.RegisterMerchant().CreateTicket().ID)

	require.Error(t, env.App.Jobs.RunJob(t.Context(), ticket.ReplyJobName))

	assert.Equal(t, 1, env.CountRows("ticket_messages", "author = 'agent' AND published_at IS NULL"))
}
