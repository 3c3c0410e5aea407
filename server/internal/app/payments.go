package app

import (
	"context"

	"bohni/server/internal/collection"
	"bohni/server/internal/confirmation"
	"bohni/server/internal/ledger"
	"bohni/server/internal/review"
	"bohni/server/internal/vpa"
)

// NewReviewService returns the service that settles confirmations in review.
func (o *Operator) NewReviewService() *confirmation.ReviewService {
	return confirmation.NewReviewService(o.getConfirmationDependencies())
}

func (o *Operator) getConfirmationDependencies() confirmation.Dependencies {
	return confirmation.Dependencies{DB: o.DB, Clock: o.Clock, Publisher: o.Publisher, PublicURL: o.PublicURL}
}

// wirePayments builds the services and jobs of collections and confirmations.
func (a *App) wirePayments() error {
	confirmations, err := confirmation.OpenService(a.getConfirmationDependencies(), a.options.Settings.Database, a.Metrics.Confirmations)
	if err != nil {
		return err
	}

	a.Services.Confirmations = confirmations
	a.Services.Ledger = ledger.NewService(a.DB, a.Clock)
	a.Services.Collections = collection.NewService(a.DB, a.Clock, a.Publisher, a.PublicURL)
	a.Services.VPAs = &vpa.Service{
		DB:               a.DB,
		Clock:            a.Clock,
		Provider:         a.provider,
		Publisher:        a.Publisher,
		PublicURL:        a.PublicURL,
		TriggerCreditJob: a.Jobs.NewTrigger(confirmation.CreditJobName),
	}

	a.Jobs.Register(collection.ExpiryJobName, collection.ExpiryJobInterval, a.Services.Collections.ExpireRequests)
	a.Jobs.Register(vpa.SubmitJobName, vpa.SubmitJobInterval, a.Services.VPAs.SubmitVerifications)
	a.Jobs.Register(confirmation.CreditJobName, confirmation.CreditJobInterval, a.NewReviewService().CreditVerifiedPayments)
	a.Metrics.RegisterQueryGauge(a.Logger, "bohni_reviews_pending", "Provider messages that await an operator.",
		func(ctx context.Context) (float64, error) {
			count, err := review.CountPendingItems(ctx, a.DB)
			return float64(count), err
		})
	return nil
}
