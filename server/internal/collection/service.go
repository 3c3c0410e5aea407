package collection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
	"bohni/server/internal/upi"
)

var errRequestConflict = apperror.New(api.ErrorCodeRequestConflict, "requestId is already used by another request")

// Service manages collection requests. Only a confirmation makes one succeed or fail.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher *live.Publisher
	publicURL config.BaseURL
}

// NewService returns a Service whose payment links start with publicURL.
func NewService(db *gorm.DB, timeSource clock.Clock, publisher *live.Publisher, publicURL config.BaseURL) *Service {
	return &Service{db: db, clock: timeSource, publisher: publisher, publicURL: publicURL}
}

// CreateRequest stores a request. A retry with the same requestId and content
// returns the stored one in its current state.
func (s *Service) CreateRequest(ctx context.Context, principal auth.Principal, body api.CreateCollectionRequest) (api.CollectionRequest, error) {
	request, err := parseRequest(body)
	if err != nil {
		return api.CollectionRequest{}, err
	}
	db := s.db.WithContext(ctx)
	collector, err := business.Find(db, principal.BusinessID)
	if err != nil {
		return api.CollectionRequest{}, err
	}

	request.BusinessID = principal.BusinessID
	request.CreatedBy = principal.UserID
	request.Status = api.CollectionStatusPending
	request.PaymentToken = business.NewPaymentToken()
	request.CreatedAt = s.clock.Now()
	payee := upi.Payee{VPA: collector.VPA, DisplayName: collector.DisplayName}
	if request.Kind == api.CollectionKindStatic {
		request.UPIURI = upi.BuildStaticURI(payee, request.Note)
	} else {
		request.UPIURI = upi.BuildDynamicURI(payee, request.Note, *request.AmountPaise, request.ID)
		request.ExpiresAt = new(request.CreatedAt.Add(Lifetime))
	}

	inserted := db.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&request)
	if inserted.Error != nil {
		return api.CollectionRequest{}, fmt.Errorf("create collection request %s: %w", request.ID, inserted.Error)
	}
	if inserted.RowsAffected == 0 {
		return s.findOriginal(db, principal, request)
	}
	return request.ToAPI(s.publicURL, request.CreatedAt), nil
}

// GetRequest returns the request with rawID, in either spelling.
func (s *Service) GetRequest(ctx context.Context, principal auth.Principal, rawID string) (api.CollectionRequest, error) {
	id, code := input.ParseRequestID(rawID)
	if code != "" {
		return api.CollectionRequest{}, apperror.NewFieldError("id", code)
	}
	request, err := s.findVisibleRequest(s.db.WithContext(ctx), principal, id)
	if err != nil {
		return api.CollectionRequest{}, err
	}
	return request.ToAPI(s.publicURL, s.clock.Now()), nil
}

// ListOpenRequests returns the dynamic requests that still await a payment, newest first.
func (s *Service) ListOpenRequests(ctx context.Context, principal auth.Principal, pageRequest database.PageRequest) (database.Page[api.CollectionRequest], error) {
	now := s.clock.Now()
	query := s.db.WithContext(ctx).Where("business_id = ? AND expires_at > ?", principal.BusinessID, now).Where(openCondition)
	page, err := database.FindPage(query, pageRequest, func(request Request) database.Cursor {
		return database.Cursor{CreatedAt: request.CreatedAt, ID: request.ID}
	})
	if err != nil {
		return database.Page[api.CollectionRequest]{}, fmt.Errorf("list open collection requests: %w", err)
	}
	return database.MapPage(page, func(request Request) api.CollectionRequest { return request.ToAPI(s.publicURL, now) }), nil
}

// findOriginal returns the stored request that retry repeats.
func (s *Service) findOriginal(db *gorm.DB, principal auth.Principal, retry Request) (api.CollectionRequest, error) {
	original, err := s.findVisibleRequest(db, principal, retry.ID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return api.CollectionRequest{}, errRequestConflict
	}
	if err != nil {
		return api.CollectionRequest{}, err
	}
	isSameContent := original.Kind == retry.Kind && original.Note == retry.Note &&
		(retry.Kind == api.CollectionKindStatic || *original.AmountPaise == *retry.AmountPaise)
	if !isSameContent {
		return api.CollectionRequest{}, errRequestConflict
	}
	return original.ToAPI(s.publicURL, s.clock.Now()), nil
}

func (s *Service) findVisibleRequest(db *gorm.DB, principal auth.Principal, id uuid.UUID) (Request, error) {
	var request Request
	err := db.Where("id = ? AND business_id = ?", id, principal.BusinessID).Take(&request).Error
	if err != nil && !database.IsNotFound(err) {
		return Request{}, fmt.Errorf("find collection request %s: %w", id, err)
	}
	if err != nil || (!principal.IsOwner() && !request.isVisibleToCashier(s.clock.Now())) {
		return Request{}, apperror.NewNotFound("collection request")
	}
	return request, nil
}

func parseRequest(body api.CreateCollectionRequest) (Request, error) {
	form := input.NewForm()
	id, code := input.ParseRequestID(body.RequestID)
	form.Add("requestId", code)
	form.Add("amountPaise", validateAmount(body.Kind, body.AmountPaise))
	request := Request{ID: id, Kind: body.Kind, AmountPaise: body.AmountPaise}
	if body.Note != nil {
		request.Note = form.Read("note", *body.Note, input.OptionalLine(MaxNoteLength))
	}
	return request, form.ToError()
}

func validateAmount(kind api.CollectionKind, amountPaise *int64) api.FieldErrorCode {
	switch {
	case kind == api.CollectionKindStatic && amountPaise == nil:
		return ""
	case kind == api.CollectionKindStatic:
		return api.FieldErrorCodeAmountNotAllowed
	case amountPaise == nil:
		return api.FieldErrorCodeRequired
	case *amountPaise < MinAmountPaise:
		return api.FieldErrorCodeCollectionAmountTooSmall
	case *amountPaise > MaxAmountPaise:
		return api.FieldErrorCodeCollectionAmountTooLarge
	default:
		return ""
	}
}
