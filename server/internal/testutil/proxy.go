package testutil

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to a service, so that a test can cut it off without stopping it.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex       sync.Mutex
	isStopped   bool
	connections []net.Conn
}

// NewProxy starts a proxy in front of the host and port of serviceURL.
func NewProxy(t testing.TB, serviceURL string) *Proxy {
	parsed, err := url.Parse(serviceURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	target := parsed.Host
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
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
			proxy.forward(client, target)
		}
	}()
	return proxy
}

func (proxy *Proxy) forward(client net.Conn, target string) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.isStopped {
		_ = client.Close()
		return
	}
	service, err := net.Dial("tcp", target)
	if err != nil {
		_ = client.Close()
		return
	}
	proxy.connections = append(proxy.connections, client, service)
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		_ = destination.Close()
	}
	go copyUntilClosed(service, client)
	go copyUntilClosed(client, service)
}

// Stop closes every connection and refuses new ones.
func (proxy *Proxy) Stop() {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isStopped = true
	for _, connection := range proxy.connections {
		_ = connection.Close()
	}
	proxy.connections = nil
}

// Resume accepts connections again.
func (proxy *Proxy) Resume() {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isStopped = false
}
