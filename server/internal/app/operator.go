package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
	"bohni/server/internal/live"
)

// Operator holds the connections that the server and the operator commands
// share. It needs none of the server's secrets.
type Operator struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Publisher *live.Publisher
	PublicURL config.BaseURL

	redis *redis.Client
}

// NewOperator connects to PostgreSQL. Redis is connected on first use, so
// nothing fails to start while it is unavailable.
func NewOperator(settings config.Operator, timeSource clock.Clock, logger *slog.Logger) (*Operator, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	db, err := database.Open(settings.Database, timeSource)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	publisher := live.NewPublisher(redisClient, settings.RedisKeyPrefix, logger)
	if err := database.WatchCommits(db, publisher.ReportGap); err != nil {
		return nil, err
	}
	return &Operator{
		DB:        db,
		Clock:     timeSource,
		Logger:    logger,
		Publisher: publisher,
		PublicURL: settings.PublicURL,
		redis:     redisClient,
	}, nil
}

// Close publishes the queued events and closes the connections. The changes are
// already committed, so a failure to publish is only logged.
func (o *Operator) Close() error {
	if err := o.Publisher.Flush(context.Background()); err != nil {
		o.Logger.Warn("live events not published; open apps show the change at their next refresh", "error", err)
	}
	return errors.Join(o.redis.Close(), database.Close(o.DB))
}
