package httpapi

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/database"
)

// CreateCollection implements POST /collections.
func (s *Server) CreateCollection(ctx context.Context, request api.CreateCollectionRequestObject) (api.CreateCollectionResponseObject, error) {
	created, err := s.Collections.CreateRequest(ctx, getPrincipal(ctx), *request.Body)
	return api.CreateCollection200JSONResponse(created), err
}

// GetCollection implements GET /collections/{id}.
func (s *Server) GetCollection(ctx context.Context, request api.GetCollectionRequestObject) (api.GetCollectionResponseObject, error) {
	found, err := s.Collections.GetRequest(ctx, getPrincipal(ctx), request.ID)
	return api.GetCollection200JSONResponse(found), err
}

// ListOpenCollections implements GET /collections.
func (s *Server) ListOpenCollections(ctx context.Context, request api.ListOpenCollectionsRequestObject) (api.ListOpenCollectionsResponseObject, error) {
	page, err := s.Collections.ListOpenRequests(ctx, getPrincipal(ctx), database.PageRequest(request.Params))
	return api.ListOpenCollections200JSONResponse(page), err
}
