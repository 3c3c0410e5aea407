package app

// wireMoney builds the services and jobs of history, bank accounts and withdrawals.
func (a *App) wireMoney() error {
	return nil
}
