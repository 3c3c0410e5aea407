// Package upi builds UPI payment URIs and masks payer addresses.
package upi

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"bohni/server/internal/input"
	"bohni/server/internal/money"
)

// refusedNoteCharacters are the characters that providers reject in tn.
const refusedNoteCharacters = "(){}[]<>"

// Payee identifies the business that a URI pays.
type Payee struct {
	VPA         string
	DisplayName string
}

// BuildStaticURI returns a URI without am and tr, so the payer enters the amount.
func BuildStaticURI(payee Payee, note string) string {
	return formatPayee(payee) + "&cu=INR" + formatNote(note)
}

// BuildDynamicURI returns the URI that asks for amountPaise, which must be
// positive, under requestID.
func BuildDynamicURI(payee Payee, note string, amountPaise int64, requestID uuid.UUID) string {
	return fmt.Sprintf("%s&am=%s&cu=INR%s&tr=%s",
		formatPayee(payee), money.FormatDecimal(amountPaise), formatNote(note), input.FormatRequestID(requestID))
}

// formatPayee keeps the @ of pa literal, because some payer apps misread %40.
func formatPayee(payee Payee) string {
	address := strings.ReplaceAll(escapeValue(payee.VPA), "%40", "@")
	return "upi://pay?pa=" + address + "&pn=" + escapeValue(payee.DisplayName)
}

func formatNote(note string) string {
	accepted := strings.TrimSpace(strings.Map(func(character rune) rune {
		if strings.ContainsRune(refusedNoteCharacters, character) {
			return -1
		}
		return character
	}, note))
	if accepted == "" {
		return ""
	}
	return "&tn=" + escapeValue(accepted)
}

// escapeValue writes a space as %20, because payer apps display + literally.
func escapeValue(value string) string {
	return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
}
