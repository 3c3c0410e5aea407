package main

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func startWithTicket(t *testing.T) (env *testutil.Env, owner *testutil.User, ticketID string) {
	t.Helper()
	env = testutil.Start(t)
	env.ExportVariables()
	owner = env.RegisterMerchant()
	return env, owner, owner.CreateTicket().ID.String()
}

func TestTicketListShowsOpenTicketsByDefault(t *testing.T) {
	_, owner, answeredID := startWithTicket(t)
	openID := owner.CreateTicket().ID.String()
	_, err := runCommand(t, "ticket", "reply", answeredID, "Done.")
	require.NoError(t, err)

	actual, err := runCommand(t, "ticket", "list")

	require.NoError(t, err)
	assert.Regexp(t, openID+"  2026-03-10 12:00 IST  "+owner.Username+" +Sharma Stores  Payment not shown", actual)
	assert.NotContains(t, actual, answeredID)
}

func TestTicketShowPrintsTheThread(t *testing.T) {
	_, _, id := startWithTicket(t)

	actual, err := runCommand(t, "ticket", "show", id)

	require.NoError(t, err)
	assert.Contains(t, actual, "Subject: Payment not shown\nStatus: open\n")
	assert.Contains(t, actual, "merchant, 2026-03-10 12:00 IST\n    A customer paid at noon.\n")
}

func TestTicketReplyAnswersAndIsAudited(t *testing.T) {
	env, owner, id := startWithTicket(t)

	_, err := runCommand(t, "ticket", "reply", id, "It is credited.")

	require.NoError(t, err)
	actual := testutil.Decode[api.SupportTicketDetail](owner.Get("/tickets/"+id), http.StatusOK)
	assert.Equal(t, api.TicketStatusAnswered, actual.Status)
	assert.Equal(t, "It is credited.", actual.Messages[1].Body)
	assert.Equal(t, 1, env.CountRows("audit_entries", "action = 'ticket reply' AND subject = ? AND actor <> ''", id))
}

func TestTicketCloseTellsTheAppAndIsAudited(t *testing.T) {
	env, owner, id := startWithTicket(t)
	socket := owner.OpenSocket()
	env.DrainEvents(socket, owner.BusinessID)

	_, err := runCommand(t, "ticket", "close", id)

	require.NoError(t, err)
	expected := api.TicketChange{TicketID: uuid.MustParse(id), Status: api.TicketStatusClosed}
	assert.Equal(t, expected, testutil.ReadEvent[api.TicketChange](socket, live.TicketUpdated))
	assert.Equal(t, 1, env.CountRows("audit_entries", "action = 'ticket close' AND subject = ?", id))
}

func TestTicketCommandsNameTheCauseOfARefusal(t *testing.T) {
	_, _, id := startWithTicket(t)

	for expected, args := range map[string][]string{
		"expected a UUID":   {"ticket", "show", "42"},
		"ticket not found":  {"ticket", "close", uuid.NewString()},
		"message: required": {"ticket", "reply", id, " "},
		"--status":          {"ticket", "list", "--status", "pending"},
	} {
		_, err := runCommand(t, args...)

		assert.ErrorContains(t, err, expected)
	}
}
