package live_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

func TestUnknownCommitOfAWithdrawalClosesSockets(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 500_00)
	request := testutil.NewWithdrawalRequest(env.AddBankAccount(owner), 300_00)
	socket := owner.OpenSocket()
	testdb.RunAtCommit(t, env.DB, "transactions", testdb.EndConnection)

	owner.Post("/withdrawals", request).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestUnknownCommitOfAPaymentClosesSockets(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	confirmation := testutil.NewRequestResult(owner.CreateCollection(250_00), "success")
	socket := owner.OpenSocket()
	testdb.RunAtCommit(t, env.DB, "transactions", testdb.EndConnection)

	env.PostAsProvider(testutil.ConfirmationPath, confirmation).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}
