package fault_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"hahlo/server/dev/servertest"
)

// databaseProxy does to connections what a restart of PostgreSQL does, without affecting other tests.
type databaseProxy struct {
	mutex     sync.Mutex
	uptime    context.Context
	endUptime func()
}

// startDatabaseProxy routes the instances that server starts later through a new proxy.
func startDatabaseProxy(t *testing.T, server *servertest.Server) *databaseProxy {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	servertest.RequireNoError(t, err)
	databaseURL, err := url.Parse(server.Environment["DATABASE_URL"])
	servertest.RequireNoError(t, err)
	upstreamAddress := databaseURL.Host
	databaseURL.Host = listener.Addr().String()
	server.Environment["DATABASE_URL"] = databaseURL.String()

	proxy := &databaseProxy{}
	proxy.endOutage()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.beginOutage()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, upstreamAddress)
		}
	}()
	return proxy
}

// beginOutage closes all open connections, and new ones until endOutage.
func (p *databaseProxy) beginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

func (p *databaseProxy) forwardConnection(client net.Conn, upstreamAddress string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.uptime)
	p.mutex.Unlock()
	defer cancel()

	upstream, err := new(net.Dialer).DialContext(ctx, "tcp", upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyUntilClosed(upstream, client)
	go copyUntilClosed(client, upstream)
	<-ctx.Done()
}
