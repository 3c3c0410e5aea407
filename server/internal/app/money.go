package app

import (
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/history"
	"bohni/server/internal/statement"
	"bohni/server/internal/withdrawal"
)

// wireMoney builds the services and jobs of history, bank accounts and withdrawals.
func (a *App) wireMoney() error {
	a.Services.History = history.NewService(a.DB, a.Clock, a.PublicURL)
	a.Jobs.Register(history.MergeJobName, history.MergeJobInterval, a.Services.History.MergeNoteIndex)
	a.Services.Statements = statement.NewService(a.DB, a.Clock)

	cipher, err := bankaccount.NewCipher(a.options.Settings.EncryptionKey)
	if err != nil {
		return err
	}
	bankAccounts := &bankaccount.Service{
		DB:               a.DB,
		Clock:            a.Clock,
		Cipher:           cipher,
		Auth:             a.Services.Auth,
		Notices:          a.Notices,
		Provider:         a.provider,
		Publisher:        a.Publisher,
		TriggerSubmitJob: a.Jobs.NewTrigger(bankaccount.SubmitJobName),
	}
	a.Services.BankAccounts = bankAccounts
	a.Jobs.Register(bankaccount.SubmitJobName, bankaccount.SubmitJobInterval, bankAccounts.SubmitAccounts)

	withdrawals := &withdrawal.Service{
		DB:             a.DB,
		Clock:          a.Clock,
		Publisher:      a.Publisher,
		Cipher:         cipher,
		Auth:           a.Services.Auth,
		Provider:       a.provider,
		TriggerSendJob: a.Jobs.NewTrigger(withdrawal.SendJobName),
	}
	a.Services.Withdrawals = withdrawals
	a.Jobs.Register(withdrawal.SendJobName, withdrawal.SendJobInterval, withdrawals.SendPayouts)
	a.Jobs.Register(withdrawal.PollJobName, withdrawal.PollJobInterval, withdrawals.PollPayouts)
	a.Metrics.RegisterQueryGauge(a.Logger, "bohni_oldest_unsent_payout_seconds",
		"Age of the oldest payout that the provider has not accepted; 0 if there is none.", withdrawals.GetOldestUnsentAge)
	return nil
}
