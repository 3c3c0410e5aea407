package main

import (
	"context"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/config"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

// listenerLog reads the bound addresses from the server's JSON log.
type listenerLog struct {
	addresses sync.Map
}

func (l *listenerLog) Write(line []byte) (int, error) {
	var record struct{ Setting, Address string }
	err := json.Unmarshal(line, &record)
	l.addresses.Store(record.Setting, record.Address)
	return len(line), err
}

func (l *listenerLog) waitForAddress(t *testing.T, setting string) string {
	t.Helper()
	var address any
	testutil.WaitUntil(t, setting+" is bound", func() (isBound bool) {
		address, isBound = l.addresses.Load(setting)
		return isBound
	})
	return address.(string)
}

func (l *listenerLog) newLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(l, nil))
}

// startServing runs the serve command's body on the exported variables.
func startServing(t *testing.T) *listenerLog {
	t.Helper()
	settings, err := config.Load[config.Server]()
	require.NoError(t, err)
	log := &listenerLog{}
	testutil.RunInBackground(t, func(ctx context.Context) { assert.NoError(t, runServer(ctx, settings, log.newLogger())) })
	return log
}

func fetchBody(t *testing.T, client *http.Client, url string) string {
	t.Helper()
	response, err := client.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

// exportCertificate configures httptest's certificate and returns a client that trusts it.
func exportCertificate(t *testing.T) *http.Client {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	t.Cleanup(source.Close)
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	for variable, block := range map[string]*pem.Block{
		"TLS_CERT_FILE": {Type: "CERTIFICATE", Bytes: source.Certificate().Raw},
		"TLS_KEY_FILE":  {Type: "PRIVATE KEY", Bytes: key},
	} {
		path := filepath.Join(t.TempDir(), "file.pem")
		require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(block), 0o600))
		t.Setenv(variable, path)
	}
	return source.Client()
}

func TestServeTerminatesTLS(t *testing.T) {
	testutil.Start(t).ExportVariables()
	client := exportCertificate(t)

	address := startServing(t).waitForAddress(t, "LISTEN_ADDRESS")

	assert.JSONEq(t, `{"status":"ok"}`, fetchBody(t, client, "https://"+address+"/healthz"))
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	testutil.Start(t).ExportVariables()
	t.Setenv("METRICS_ADDRESS", "127.0.0.1:0")

	log := startServing(t)

	assert.Contains(t, fetchBody(t, http.DefaultClient, "http://"+log.waitForAddress(t, "METRICS_ADDRESS")+"/metrics"), "bohni_live_sockets 0")
	assert.Contains(t, fetchBody(t, http.DefaultClient, "http://"+log.waitForAddress(t, "LISTEN_ADDRESS")+"/metrics"), "not_found")
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	log, isDraining, stopped := &listenerLog{}, make(chan struct{}), make(chan error)
	server := newHTTPServer("127.0.0.1:0", http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		shutDown()
		<-isDraining
		_, _ = io.Copy(writer, strings.NewReader("finished"))
	}), log.newLogger())
	server.RegisterOnShutdown(func() { close(isDraining) })
	go func() { stopped <- serveHTTP(ctx, "LISTEN_ADDRESS", server, log.newLogger()) }()

	actual := fetchBody(t, http.DefaultClient, "http://"+log.waitForAddress(t, "LISTEN_ADDRESS"))

	assert.Equal(t, "finished", actual)
	assert.NoError(t, <-stopped)
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	testutil.Start(t).ExportVariables()
	t.Setenv("DATABASE_URL", testdb.CreateEmpty(t))

	_, err := runCommand(t, "serve")

	assert.ErrorContains(t, err, "run `bohni migrate`")
}

func TestServeNamesAnAddressThatIsInUse(t *testing.T) {
	env := testutil.Start(t)
	env.ExportVariables()
	t.Setenv("LISTEN_ADDRESS", strings.TrimPrefix(env.URL, "http://"))

	_, err := runCommand(t, "serve")

	assert.ErrorContains(t, err, "LISTEN_ADDRESS")
}
