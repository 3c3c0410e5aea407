package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// Separate audiences keep one kind of token from being accepted as the other.
const (
	sessionAudience = "bohni:session"
	stepAudience    = "bohni:step"
)

// signToken returns a JWT that names a session or step row. The row holds the
// expiry, so that it can slide and be revoked.
func (s *Service) signToken(audience string, rowID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: rowID.String(), Audience: jwt.ClaimStrings{audience}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

func (s *Service) parseToken(audience, token string) (rowID uuid.UUID, isValid bool) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithAudience(audience))
	if err != nil {
		return uuid.Nil, false
	}
	rowID, err = uuid.Parse(claims.ID)
	return rowID, err == nil
}
