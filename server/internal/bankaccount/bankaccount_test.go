package bankaccount_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/notice"
	"bohni/server/internal/testutil"
)

const accountNumber = "001234567890"

func newRequest() api.AddBankAccountRequest {
	return api.AddBankAccountRequest{HolderName: "Anita Sharma", AccountNumber: accountNumber, IFSC: "HDFC0000053", PIN: testutil.PIN}
}

func addAccount(owner *testutil.User, request api.AddBankAccountRequest) api.BankAccount {
	return testutil.Decode[api.BankAccount](owner.Post("/bank-accounts", request), http.StatusCreated)
}

func listAccounts(owner *testutil.User) []api.BankAccount {
	return testutil.Decode[api.BankAccountList](owner.Get("/bank-accounts"), http.StatusOK).Items
}

func TestAddedAccountIsNormalizedAndAwaitsVerification(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := addAccount(owner, api.AddBankAccountRequest{
		HolderName: " Anita Sharma ", AccountNumber: "0012 3456 7890", IFSC: " hdfc0000053 ", PIN: testutil.PIN,
	})

	expected := api.BankAccount{
		ID: actual.ID, BusinessID: owner.BusinessID, CreatedAt: actual.CreatedAt,
		HolderName: "Anita Sharma", AccountLast4: "7890", IFSC: "HDFC0000053", Status: api.VerificationStatusVerifying,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []api.BankAccount{expected}, listAccounts(owner))
}

func TestInvalidFieldsAreReportedTogether(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := owner.Post("/bank-accounts", api.AddBankAccountRequest{HolderName: " ", AccountNumber: "1234", IFSC: "ABCD1234567", PIN: "1"}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	expected := map[string]api.FieldErrorCode{
		"holderName":    api.FieldErrorCodeRequired,
		"accountNumber": api.FieldErrorCodeAccountNumberInvalid,
		"ifsc":          api.FieldErrorCodeIFSCFifthCharacter,
		"pin":           api.FieldErrorCodePINFormat,
	}
	assert.Equal(t, expected, *actual.FieldErrors)
}

func TestWrongPINAddsNoAccount(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	request := newRequest()
	request.PIN = "1357"

	owner.Post("/bank-accounts", request).RequireFieldError("pin", api.FieldErrorCodeWrongPIN)

	assert.Empty(t, listAccounts(owner))
}

func TestFullNumberIsNotStoredReturnedOrLogged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	response := owner.Post("/bank-accounts", newRequest())
	env.RunJob(bankaccount.SubmitJobName)

	response.RequireStatus(http.StatusCreated)
	assert.NotContains(t, string(response.Body), accountNumber)
	assert.NotContains(t, env.GetLogs(), accountNumber)
	assert.Zero(t, env.CountRows("bank_accounts",
		"strpos(bank_accounts::text || encode(encrypted_account_number, 'escape'), ?) > 0", accountNumber))
}

func TestSameAccountCannotBeLinkedTwice(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	addAccount(owner, newRequest())
	request := newRequest()
	request.AccountNumber = "0012 3456 7890"

	owner.Post("/bank-accounts", request).RequireFieldError("accountNumber", api.FieldErrorCodeAccountAlreadyAdded)
}

func TestAddingFailedAccountAgainReplacesIt(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	reportVerification(env, addAccount(owner, newRequest()).ID, api.VerificationResultFailed)
	request := newRequest()
	request.HolderName = "Anita R Sharma"

	expected := addAccount(owner, request)

	assert.Equal(t, []api.BankAccount{expected}, listAccounts(owner))
}

func TestAccountLimitHoldsUnderParallelRequests(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	var requests sync.WaitGroup
	for index := range bankaccount.MaxAccounts + 3 {
		request := newRequest()
		request.AccountNumber = fmt.Sprintf("%012d", index)
		requests.Go(func() { owner.Post("/bank-accounts", request) })
	}
	requests.Wait()

	assert.Len(t, listAccounts(owner), bankaccount.MaxAccounts)
	owner.Post("/bank-accounts", newRequest()).RequireError(http.StatusConflict, api.ErrorCodeLimitReached)
}

func TestRemovedAccountLeavesTheListAndCanBeLinkedAgain(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	removed := addAccount(owner, newRequest())

	owner.Delete("/bank-accounts/" + removed.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listAccounts(owner))
	assert.NotEqual(t, removed.ID, addAccount(owner, newRequest()).ID)
}

func TestAnotherBusinessCannotSeeOrRemoveAccount(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	account := addAccount(owner, newRequest())
	stranger := env.RegisterMerchant()

	stranger.Delete("/bank-accounts/"+account.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, listAccounts(stranger))
	assert.Len(t, listAccounts(owner), 1)
}

func TestCashierIsRefusedOnEveryRoute(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	account := addAccount(owner, newRequest())
	cashier := env.InviteCashier(owner)

	cashier.Get("/bank-accounts").RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
	cashier.Post("/bank-accounts", newRequest()).RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
	cashier.Delete("/bank-accounts/"+account.ID.String()).RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
}

func TestChangesAreReportedToTheOwnersMobile(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	account := addAccount(owner, newRequest())
	env.RunJob(notice.DeliveryJobName)
	owner.Delete("/bank-accounts/" + account.ID.String()).RequireStatus(http.StatusNoContent)
	env.RunJob(notice.DeliveryJobName)

	actual := env.Mail.GetMessages(owner.Mobile)
	require.Len(t, actual, 2)
	assert.Contains(t, actual[0].Body, "ending 7890 was added")
	assert.Contains(t, actual[1].Body, "ending 7890 was removed")
}
