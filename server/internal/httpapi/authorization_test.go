package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

// sendSample builds the sample request for a new business, and sends it with the
// token that getToken returns for that business's owner.
func sendSample(t *testing.T, env *testutil.Env, operation specOperation, stated operationCase, getToken func(owner *testutil.User) string) api.ErrorCode {
	owner := env.RegisterMerchant()
	sample := stated.buildSample(env, owner)
	client := env.NewClient(getToken(owner))
	return getOutcome(t, client.Do(operation.buildRequest(t, client, sample)))
}

func TestEveryOperationAnswersEachCallerAsStated(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, env *testutil.Env, operation specOperation, stated operationCase) {
		actual := outcomes{
			anonymous: sendSample(t, env, operation, stated, func(*testutil.User) string { return "" }),
			cashier:   sendSample(t, env, operation, stated, func(owner *testutil.User) string { return env.InviteCashier(owner).Token }),
			suspendedOwner: sendSample(t, env, operation, stated, func(owner *testutil.User) string {
				env.Suspend(owner)
				return owner.Token
			}),
			otherOwner: sendSample(t, env, operation, stated, func(*testutil.User) string { return env.RegisterMerchant().Token }),
		}

		assert.Equal(t, stated.expected, actual)
	})
}

func TestNoOperationShowsARecordToAnotherBusiness(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, env *testutil.Env, operation specOperation, stated operationCase) {
		owner, otherOwner := env.RegisterMerchant(), env.RegisterMerchant()
		sample := stated.buildSample(env, owner)

		actual := string(otherOwner.Do(operation.buildRequest(t, otherOwner.Client, sample)).Body)

		assert.NotContains(t, actual, owner.BusinessID.String())
		if sample.id != "" {
			assert.NotContains(t, actual, sample.id)
		}
	})
}

func TestSessionWithoutAPINReachesOnlyTheSetupOperations(t *testing.T) {
	t.Parallel()
	isSetup := map[string]bool{"getMe": true, "setPin": true, "logout": true}
	runForEachOperation(t, func(t *testing.T, env *testutil.Env, operation specOperation, stated operationCase) {
		expected := stated.expected.anonymous
		if isSetup[operation.OperationID] {
			expected = allowed
		} else if expected == unauthenticated {
			expected = api.ErrorCodePINNotSet
		}

		actual := sendSample(t, env, operation, stated, func(*testutil.User) string { return env.Register(testutil.NewRegistration()).Token })

		assert.Equal(t, expected, actual)
	})
}
