package httpapi

// PaymentServices is embedded in Server.
type PaymentServices struct {
}
