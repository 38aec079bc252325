//go:build unix

package fault_test

import (
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/database"
)

const (
	fastShutdown = syscall.SIGINT
	// immediateShutdown writes no checkpoint, so the next start recovers from the log as after a crash.
	immediateShutdown = syscall.SIGQUIT

	// nobodyID is the user and group of a cluster when the tests run as root, which PostgreSQL refuses.
	nobodyID = 65534
)

// postgresCluster is a PostgreSQL server that only one test uses, through a Unix socket.
type postgresCluster struct {
	url string

	t               *testing.T
	binaryDirectory string
	dataDirectory   string
	process         *exec.Cmd
}

// createCluster returns a running cluster with a migrated database.
func createCluster(t *testing.T) *postgresCluster {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "pg_config", "--bindir").Output()
	if err != nil {
		t.Fatalf("PostgreSQL's programs are missing: put pg_config on PATH (%v)", err)
	}
	cluster := &postgresCluster{t: t, binaryDirectory: strings.TrimSpace(string(output)), dataDirectory: createSocketDirectory(t)}
	cluster.url = "postgres://hahlo@/postgres?host=" + url.QueryEscape(cluster.dataDirectory)
	if os.Geteuid() == 0 {
		servertest.RequireNoError(t, os.Chown(cluster.dataDirectory, nobodyID, nobodyID))
	}
	initdb := cluster.buildCommand("initdb", "--username=hahlo", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")
	if output, err := initdb.CombinedOutput(); err != nil {
		t.Fatalf("initdb: %v\n%s", err, output)
	}
	t.Cleanup(func() { cluster.stop(immediateShutdown) })
	cluster.start()
	servertest.RequireNoError(t, database.Migrate(t.Context(), cluster.url))
	return cluster
}

func (c *postgresCluster) start() {
	c.t.Helper()
	// Only the process crashes in these tests, so the operating system keeps unflushed writes.
	process := c.buildCommand("postgres", "--listen_addresses=", "--unix_socket_directories="+c.dataDirectory, "--fsync=off")
	process.Stderr = c.t.Output()
	servertest.RequireNoError(c.t, process.Start())
	c.process = process
	servertest.WaitUntil(c.t, "PostgreSQL accepts connections", func() bool {
		return c.buildCommand("pg_isready", "--dbname="+c.url).Run() == nil
	})
}

// stop does nothing if the cluster is not running.
func (c *postgresCluster) stop(shutdownSignal os.Signal) {
	c.t.Helper()
	if c.process == nil {
		return
	}
	servertest.RequireNoError(c.t, c.process.Process.Signal(shutdownSignal))
	servertest.RequireNoError(c.t, c.process.Wait())
	c.process = nil
}

func (c *postgresCluster) buildCommand(program string, args ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(c.binaryDirectory, program), args...) //nolint:gosec,noctx // Cleanup stops it after the server has stopped.
	command.Dir = c.dataDirectory
	command.Env = append(os.Environ(), "PGDATA="+c.dataDirectory, "LC_ALL=C")
	if os.Geteuid() == 0 {
		command.SysProcAttr = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: nobodyID, Gid: nobodyID}}
	}
	return command
}
