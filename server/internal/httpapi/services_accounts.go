package httpapi

import (
	"bohni/server/internal/auth"
	"bohni/server/internal/backoffice"
	"bohni/server/internal/deletion"
	"bohni/server/internal/notice"
	"bohni/server/internal/profile"
	"bohni/server/internal/registration"
	"bohni/server/internal/staff"
)

// AccountServices is embedded in Server.
type AccountServices struct {
	Auth               *auth.Service
	CredentialResetter *backoffice.CredentialResetter
	Deletion           *deletion.Service
	Notices            *notice.Service
	Profile            *profile.Service
	Registration       *registration.Service
	Staff              *staff.Service
}
