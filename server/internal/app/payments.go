package app

// wirePayments builds the services and jobs of collections and confirmations.
func (a *App) wirePayments() error {
	return nil
}
