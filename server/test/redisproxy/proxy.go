// Package redisproxy lets a test cut its own server off from Redis while other tests keep using it.
package redisproxy

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/test/localenv"
)

// Proxy forwards loopback connections to the Redis of localenv.
type Proxy struct {
	// URL is the REDIS_URL that goes through the proxy.
	URL string

	upstream    *redis.Options
	mutex       sync.Mutex
	isReachable bool
	connections []net.Conn
}

// Start returns a reachable proxy that stops when the test ends.
func Start(t testing.TB) *Proxy {
	t.Helper()
	upstream, err := redis.ParseURL(localenv.GetRedisURL())
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := lo.Must(url.Parse(localenv.GetRedisURL()))
	address.Host = listener.Addr().String()

	proxy := &Proxy{URL: address.String(), upstream: upstream, isReachable: true}
	go proxy.acceptConnections(listener)
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.SetReachable(false)
	})
	return proxy
}

// SetReachable closes the open connections, and decides whether later ones are forwarded or closed at once.
func (p *Proxy) SetReachable(isReachable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isReachable, p.connections = isReachable, nil
}

func (p *Proxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		if !p.startForwarding(client) {
			client.Close()
		}
	}
}

func (p *Proxy) startForwarding(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isReachable {
		return false
	}
	server, err := net.Dial(p.upstream.Network, p.upstream.Addr)
	if err != nil {
		return false
	}
	p.connections = append(p.connections, client, server)
	go copyAndClose(server, client)
	go copyAndClose(client, server)
	return true
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source) // An error only means that one side has closed.
	destination.Close()
}
