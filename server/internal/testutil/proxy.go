package testutil

import (
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

const proxyBufferBytes = 32 << 10

type proxyState int

const (
	proxyForwarding proxyState = iota
	proxyStopped
	proxyHung
)

// Proxy forwards TCP connections to a server, and can make that server appear
// stopped or hung to its own clients without disturbing other tests.
type Proxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	target      string
	mutex       sync.Mutex
	state       proxyState
	connections []net.Conn
}

// StartProxy returns a forwarding proxy for the host and port of targetURL.
func StartProxy(t testing.TB, targetURL string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxy := &Proxy{target: parsed.Host}
	parsed.Host = listener.Addr().String()
	proxy.URL = parsed.String()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.connectClient(client)
		}
	}()
	return proxy
}

// Stop closes every connection, and each new one at once.
func (p *Proxy) Stop() {
	p.resetConnections(proxyStopped)
}

// Hang keeps connections open and discards their data.
func (p *Proxy) Hang() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = proxyHung
}

// Restore forwards new connections. It closes the old ones, which may have lost data.
func (p *Proxy) Restore() {
	p.resetConnections(proxyForwarding)
}

func (p *Proxy) resetConnections(state proxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = state
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) connectClient(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.state == proxyStopped {
		_ = client.Close()
		return
	}
	server, err := net.Dial("tcp", p.target)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go p.forwardData(server, client)
	go p.forwardData(client, server)
}

func (p *Proxy) forwardData(destination, source net.Conn) {
	defer destination.Close()
	buffer := make([]byte, proxyBufferBytes)
	for {
		length, err := source.Read(buffer)
		if err != nil {
			return
		}
		if p.isHung() {
			continue
		}
		if _, err := destination.Write(buffer[:length]); err != nil {
			return
		}
	}
}

func (p *Proxy) isHung() bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.state == proxyHung
}
