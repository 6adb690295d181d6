//go:build integration

package main

import (
	"bufio"
	"io"
	"net"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// redisProcess is a redis-server without persistence, so that killing it loses every task.
type redisProcess struct {
	t       *testing.T
	port    string
	command *exec.Cmd
}

func startRedis(t *testing.T) *redisProcess {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	process := &redisProcess{t: t, port: strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)}
	require.NoError(t, listener.Close())
	process.start()
	t.Cleanup(process.kill)
	return process
}

// start returns when Redis accepts connections. A restart uses the same port.
func (p *redisProcess) start() {
	p.t.Helper()
	p.command = exec.Command("redis-server", "--bind", "127.0.0.1", "--port", p.port, "--save", "", "--dir", p.t.TempDir())
	stdout, err := p.command.StdoutPipe()
	require.NoError(p.t, err)
	require.NoError(p.t, p.command.Start(), "the integration tests need redis-server on PATH")

	for lines := bufio.NewScanner(stdout); !strings.Contains(lines.Text(), "Ready to accept connections"); {
		previousLine := lines.Text()
		require.True(p.t, lines.Scan(), "redis-server exited: %s", previousLine)
	}
	go io.Copy(io.Discard, stdout)
}

// kill sends SIGKILL and waits for the exit. It does nothing if the process has exited.
func (p *redisProcess) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
