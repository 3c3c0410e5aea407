package httpapi

import (
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/history"
	"bohni/server/internal/statement"
	"bohni/server/internal/withdrawal"
)

// MoneyServices is embedded in Server.
type MoneyServices struct {
	BankAccounts *bankaccount.Service
	Withdrawals  *withdrawal.Service
	History      *history.Service
	Statements   *statement.Service
}
