package httpapi

import "bohni/server/internal/auth"

// AccountServices is embedded in Server.
type AccountServices struct {
	Auth *auth.Service
}
