package httpapi

// MoneyServices is embedded in Server.
type MoneyServices struct {
}
