package otp

import (
	"fmt"
	"time"
)

// Purpose names the one action that a code authorizes. Each has its own quota.
type Purpose string

// The purposes of a code.
const (
	PurposeSignIn             Purpose = "sign_in"
	PurposeRecovery           Purpose = "recovery"
	PurposeInvitation         Purpose = "invitation"
	PurposeMobileVerification Purpose = "mobile_verification"
	PurposeMobileChange       Purpose = "mobile_change"
	PurposeDeletion           Purpose = "deletion"
)

const messageSubject = "Your Bohni code"

var actionTexts = map[Purpose]string{
	PurposeSignIn:             "sign in",
	PurposeRecovery:           "reset your password",
	PurposeMobileVerification: "verify your mobile number",
	PurposeMobileChange:       "use this mobile number",
	PurposeDeletion:           "delete your account",
}

func (p Purpose) getLifetime() time.Duration {
	if p == PurposeInvitation {
		return invitationLifetime
	}
	return Lifetime
}

// buildMessage starts with the code, where phones look for one to autofill.
func buildMessage(request Request, code string) string {
	if request.Purpose == PurposeInvitation {
		return fmt.Sprintf(
			"%s is your code to join Bohni. Enter it in the Bohni app with the username %s and choose a password. It is valid for %.0f hours. Do not share it.",
			code, request.Username, invitationLifetime.Hours())
	}
	return fmt.Sprintf("%s is your Bohni code to %s. It is valid for %.0f minutes. Do not share it with anyone.",
		code, actionTexts[request.Purpose], Lifetime.Minutes())
}
