package httpapi

import (
	"context"
	"mime"
	"net/http"
	"time"

	"bohni/server/api"
	"bohni/server/internal/statement"
)

// stalledClientTimeout frees the export slot of a client that has stopped reading.
const stalledClientTimeout = time.Minute

// GetStatement implements GET /statement.
func (s *Server) GetStatement(ctx context.Context, request api.GetStatementRequestObject) (api.GetStatementResponseObject, error) {
	export, err := s.Statements.Open(ctx, getPrincipal(ctx).BusinessID, request.Params)
	return statementResponse{ctx: ctx, export: export}, err
}

// statementResponse streams the CSV. If it fails midway, writeError cuts the connection.
type statementResponse struct {
	ctx    context.Context
	export *statement.Export
}

func (r statementResponse) VisitGetStatementResponse(writer http.ResponseWriter) error {
	defer r.export.Close()
	writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.export.FileName}))
	return r.export.WriteCSV(r.ctx, deadlineWriter{writer})
}

// deadlineWriter gives each write its own deadline, in place of the server's
// write timeout for the whole response.
type deadlineWriter struct {
	writer http.ResponseWriter
}

func (w deadlineWriter) Write(data []byte) (int, error) {
	if err := http.NewResponseController(w.writer).SetWriteDeadline(time.Now().Add(stalledClientTimeout)); err != nil {
		return 0, err
	}
	return w.writer.Write(data)
}
