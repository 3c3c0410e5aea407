package web_test

import (
	"html"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/internal/testutil"
)

// openPage requests a link or path as an anonymous browser with header.
func openPage(env *testutil.Env, link string, header http.Header) *testutil.Response {
	client := env.NewClient("")
	request := client.NewRequest(http.MethodGet, strings.TrimPrefix(link, env.URL), nil)
	request.Header = header
	return client.Do(request)
}

// readPage returns the page's HTML with entities decoded.
func readPage(response *testutil.Response, expectedStatus int) string {
	response.RequireStatus(expectedStatus)
	return html.UnescapeString(string(response.Body))
}

func TestPageFollowsTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	actual := readPage(openPage(env, "/privacy", http.Header{"Accept-Language": {"hi-IN,hi;q=0.9,en;q=0.8"}}), http.StatusOK)

	assert.Contains(t, actual, "<h1>प्राइवेसी</h1>")
}

func TestLanguageParameterOverridesTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	actual := readPage(openPage(env, "/privacy?lang=en", http.Header{"Accept-Language": {"hi"}}), http.StatusOK)

	assert.Contains(t, actual, "<h1>Privacy</h1>")
}

func TestPrivacyPageStatesTheConfiguredRetentionPeriod(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t, testutil.WithVariable("RETENTION_YEARS", "8"))

	assert.Contains(t, readPage(env.Get("/privacy"), http.StatusOK), "Kept for 8 years")
}

func TestUnknownTokenShowsTheNotFoundPage(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	for _, path := range []string{"/pay/UNKNOWN", "/pay/%00", "/pay/%FF", "/receipt/UNKNOWN", "/receipt/%00"} {
		assert.Contains(t, readPage(env.Get(path), http.StatusNotFound), "This link doesn't work", path)
	}
}
