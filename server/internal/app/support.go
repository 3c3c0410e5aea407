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
	a.Jobs.Register(ticket.ReplyJobName, ticket.ReplyJobInterval, tickets.PublishReplies)
	a.Jobs.Register(ticket.CleanupJobName, ticket.CleanupJobInterval, tickets.DeleteUnusedAttachments)
	return nil
}
