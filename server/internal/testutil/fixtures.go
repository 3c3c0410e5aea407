package testutil

import (
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

// The credentials of every fixture user.
const (
	Password = "counter-2026"
	PIN      = "4821"
)

var fixtureCounter atomic.Int64

// Object is a JSON object in a request body.
type Object = map[string]any

// User is a signed-in user. Its Client sends the session token.
type User struct {
	*Client

	ID         uuid.UUID
	BusinessID uuid.UUID
	Username   string
	Mobile     string
	DeviceID   string
	// VPA is the business's VPA.
	VPA string
}

// NewRequestID returns a random requestId.
func NewRequestID() string {
	return strings.ReplaceAll(uuid.NewString(), "-", "")
}

// NewUPIRef returns a unique 12-digit UPI reference.
func NewUPIRef() string {
	return fmt.Sprintf("6069%08d", fixtureCounter.Add(1))
}

// NewRegistration returns a valid registration with a unique VPA, mobile,
// username and device.
func NewRegistration() api.RegisterRequest {
	number := fixtureCounter.Add(1)
	return api.RegisterRequest{
		LegalName:   "Sharma General Stores",
		DisplayName: "Sharma Stores",
		VPA:         fmt.Sprintf("shop%d@okbank", number),
		Mobile:      fmt.Sprintf("98%08d", number),
		Username:    fmt.Sprintf("user%d", number),
		Password:    Password,
		DeviceID:    fmt.Sprintf("device-%d", number),
	}
}

// Register returns a new owner who has no PIN and whose VPA is not verified.
func (e *Env) Register(registration api.RegisterRequest) *User {
	e.t.Helper()
	return e.loadUser(Decode[api.Session](e.Post("/auth/register", registration), http.StatusCreated), registration.DeviceID)
}

// RegisterMerchant returns a new owner with a PIN and a verified VPA.
func (e *Env) RegisterMerchant() *User {
	e.t.Helper()
	owner := e.Register(NewRegistration())
	owner.SetPIN()
	e.VerifyVPA(owner.BusinessID, owner.VPA)
	return owner
}

// SetPIN sets the user's first PIN to PIN.
func (u *User) SetPIN() {
	u.env.t.Helper()
	u.Post("/me/pin", api.SetPINRequest{PIN: PIN}).RequireStatus(http.StatusNoContent)
}

// VerifyVPA reports, as the provider, that vpa belongs to the business.
func (e *Env) VerifyVPA(businessID uuid.UUID, vpa string) {
	e.t.Helper()
	e.PostAsProvider("/internal/vpa-verifications", Object{"businessId": businessID, "vpa": vpa, "status": "verified"}).
		RequireStatus(http.StatusOK)
}

// InviteCashier returns a new cashier of owner who has joined and set a PIN.
func (e *Env) InviteCashier(owner *User) *User {
	e.t.Helper()
	details := NewRegistration()
	owner.Post("/staff", api.InviteStaffRequest{Username: details.Username, Mobile: details.Mobile}).RequireStatus(http.StatusCreated)
	session := Decode[api.Session](e.Post("/auth/invitation/accept", api.AcceptInvitationRequest{
		Username: details.Username,
		OTP:      e.Mail.GetLastCode(details.Mobile),
		Password: Password,
		DeviceID: details.DeviceID,
	}), http.StatusOK)
	cashier := e.loadUser(session, details.DeviceID)
	cashier.SetPIN()
	return cashier
}

// CreateCollection returns a new dynamic request made by the user.
func (u *User) CreateCollection(amountPaise int64) api.CollectionRequest {
	u.env.t.Helper()
	body := Object{"requestId": NewRequestID(), "kind": "dynamic", "amountPaise": amountPaise}
	return Decode[api.CollectionRequest](u.Post("/collections", body), http.StatusOK)
}

// Pay confirms a payment to the static QR of the user's business and returns
// the id of its transaction.
func (e *Env) Pay(user *User, amountPaise int64) uuid.UUID {
	e.t.Helper()
	payment := NewStaticPayment(user.VPA, amountPaise)
	payment["payerVpa"] = "customer@okbank"
	e.PostAsProvider(ConfirmationPath, payment).RequireStatus(http.StatusOK)

	var row struct{ ID uuid.UUID }
	require.NoError(e.t, e.DB.Table("transactions").Where("business_id = ? AND upi_ref = ?", user.BusinessID, payment["upiRef"]).Take(&row).Error)
	return row.ID
}

// AddBankAccount links a bank account for owner and has the provider verify it.
func (e *Env) AddBankAccount(owner *User) uuid.UUID {
	e.t.Helper()
	account := Decode[api.BankAccount](owner.Post("/bank-accounts", Object{
		"holderName": "Sharma General Stores", "accountNumber": NewUPIRef(), "ifsc": "HDFC0000053", "pin": PIN,
	}), http.StatusCreated)
	e.PostAsProvider("/internal/bank-account-verifications", Object{"bankAccountId": account.ID, "status": "verified"}).
		RequireStatus(http.StatusOK)
	return account.ID
}

// Suspend suspends the user's business.
func (e *Env) Suspend(user *User) {
	e.t.Helper()
	e.ExecuteSQL("UPDATE businesses SET status = 'suspended' WHERE id = ?", user.BusinessID)
}

func (e *Env) loadUser(session api.Session, deviceID string) *User {
	e.t.Helper()
	client := e.NewClient(session.SessionToken)
	me := client.GetMe()
	return &User{
		Client:     client,
		ID:         me.User.ID,
		BusinessID: me.Business.ID,
		Username:   me.User.Username,
		Mobile:     me.User.Mobile,
		DeviceID:   deviceID,
		VPA:        me.Business.VPA,
	}
}
