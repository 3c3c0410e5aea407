package app

import "bohni/server/internal/ticket"

// wireSupport builds the service and jobs of support tickets.
func (a *App) wireSupport() error {
	tickets, err := ticket.NewService(ticket.Options{
		DB:              a.DB,
		Clock:           a.Clock,
		Publisher:       a.Publisher,
		History:         a.Services.History,
		UploadDirectory: a.options.Settings.UploadDirectory,
	})
	if err != nil {
		return err
	}
	a.Services.Tickets = tickets
	a.Jobs.Register(ticket.ReplyJob, ticket.ReplyInterval, tickets.PublishReplies)
	a.Jobs.Register(ticket.CleanupJob, ticket.CleanupInterval, tickets.DeleteUnusedAttachments)
	return nil
}
