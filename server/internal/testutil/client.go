package testutil

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

// Client sends requests to an instance. It is safe for concurrent use.
type Client struct {
	// Token is the bearer token; empty for an anonymous client.
	Token string

	env *Env
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token, or no credentials if it is empty.
func (e *Env) NewClient(token string) *Client {
	return &Client{Token: token, env: e}
}

// Get sends an anonymous GET request.
func (e *Env) Get(path string) *Response {
	e.t.Helper()
	return e.NewClient("").Get(path)
}

// Post sends an anonymous POST request.
func (e *Env) Post(path string, body any) *Response {
	e.t.Helper()
	return e.NewClient("").Post(path, body)
}

// PostAsProvider sends body with the provider's signature.
func (e *Env) PostAsProvider(path string, body any) *Response {
	e.t.Helper()
	client := e.NewClient("")
	encoded := encodeBody(e.t, body)
	request := client.NewRequest(http.MethodPost, path, encoded)
	require.NoError(e.t, e.Provider.signer.Sign(request.Header, encoded))
	return client.Do(request)
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.env.t.Helper()
	return c.Do(c.NewRequest(http.MethodGet, path, nil))
}

// Post sends a POST request; see NewRequest for body.
func (c *Client) Post(path string, body any) *Response {
	c.env.t.Helper()
	return c.Do(c.NewRequest(http.MethodPost, path, body))
}

// Patch sends a PATCH request; see NewRequest for body.
func (c *Client) Patch(path string, body any) *Response {
	c.env.t.Helper()
	return c.Do(c.NewRequest(http.MethodPatch, path, body))
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.env.t.Helper()
	return c.Do(c.NewRequest(http.MethodDelete, path, nil))
}

// NewRequest builds a JSON request. A body of type string or []byte is sent as
// it is, nil sends none, and any other value is encoded.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	c.env.t.Helper()
	request, err := http.NewRequest(method, c.env.URL+path, bytes.NewReader(encodeBody(c.env.t, body)))
	require.NoError(c.env.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request and checks the response against the contract.
func (c *Client) Do(request *http.Request) *Response {
	t := c.env.t
	t.Helper()
	ctx, cancel := context.WithTimeout(request.Context(), 2*WaitTimeout)
	defer cancel()
	received, err := c.env.server.Client().Do(request.WithContext(ctx))
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: body, t: t}
	checkResponse(t, request, response)
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response is the expected error.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	actual := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, "body: %s", r.Body)
	return actual
}

// RequireFieldError fails the test unless the response is a 422 with the
// expected code on field.
func (r *Response) RequireFieldError(field string, expected api.FieldErrorCode) api.Error {
	r.t.Helper()
	actual := Decode[api.Error](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, actual.FieldErrors, "body: %s", r.Body)
	require.Equal(r.t, expected, (*actual.FieldErrors)[field], "body: %s", r.Body)
	return actual
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var decoded T
	require.NoError(response.t, json.Unmarshal(response.Body, &decoded))
	return decoded
}

func encodeBody(t testing.TB, body any) []byte {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil
	case []byte:
		return body
	case string:
		return []byte(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return encoded
	}
}
