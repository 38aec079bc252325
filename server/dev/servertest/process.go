package servertest

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/exec"
	"testing"
	"time"

	"hahlo/server/internal/config"
)

const roleVariable = "SERVERTEST_ROLE"

// Process is an Instance in a child process.
type Process struct {
	*Instance
	command *exec.Cmd
}

// RunMain must be the TestMain of a package that calls StartProcess. It runs the tests, or in a
// child process its role. The child stops when its standard input closes, so it cannot outlive the test.
func RunMain(m *testing.M) {
	role := os.Getenv(roleVariable)
	if role == "" {
		m.Run()
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		cancel()
	}()
	if err := runRoles(ctx, config.GetEnvironment(), []string{role}, os.Stderr); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// StartProcess runs role in a copy of the test binary, through the launcher command if one is given.
func (s *Server) StartProcess(role string, launcher ...string) *Process {
	s.t.Helper()
	instance := s.newInstance()
	arguments := append(launcher, os.Args[0])
	command := exec.CommandContext(context.Background(), arguments[0], arguments[1:]...) //nolint:gosec // The test names the command.
	command.Env = append(os.Environ(), roleVariable+"="+role)
	for name, value := range s.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = instance.log
	stdin, err := command.StdinPipe()
	RequireNoError(s.t, err)
	RequireNoError(s.t, command.Start())
	go func() {
		defer close(instance.exited)
		if err := command.Wait(); command.ProcessState.Exited() && err != nil {
			s.t.Errorf("run %s: %v", role, err)
		}
	}()
	instance.waitUntilListening([]string{role}, func() { _ = stdin.Close() })
	return &Process{Instance: instance, command: command}
}

// Kill sends SIGKILL and waits for the process to end.
func (p *Process) Kill() {
	RequireNoError(p.server.t, p.command.Process.Kill())
	<-p.exited
}

// GetCPUTime returns the CPU time of a process that has ended, including that of its children.
func (p *Process) GetCPUTime() time.Duration {
	return p.command.ProcessState.UserTime() + p.command.ProcessState.SystemTime()
}
