package apitest

import (
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"slices"
	"syscall"
	"testing"
	"time"
)

// SigningKey is the TOKEN_SIGNING_KEY of the servers that tests and benchmarks start.
const SigningKey = "zonebell-test-signing-key-not-a-secret"

const (
	// WaitTimeout elapses only in a failing test, so it is long enough for an overloaded machine.
	WaitTimeout = time.Minute
	// PollInterval is the time between two checks of an awaited condition.
	PollInterval = 20 * time.Millisecond
)

// Process is a running `server serve`.
type Process struct {
	Address        string `json:"address"`
	MetricsAddress string `json:"metrics_address"`
	command        *exec.Cmd
}

// NewEnvironment returns NAME=value settings for a server on free loopback ports, with rate limits
// that no test reaches. An entry in overrides takes precedence.
func NewEnvironment(databaseURL string, overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=" + databaseURL,
		"TOKEN_SIGNING_KEY=" + SigningKey,
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
		"AUTH_REQUESTS_PER_MINUTE=100000000",
		"SYNC_REQUESTS_PER_MINUTE=100000000",
		"SEARCH_REQUESTS_PER_MINUTE=100000000",
		"BACKUP_TRANSFERS_PER_HOUR=100000000",
		"FEEDBACK_REQUESTS_PER_HOUR=100000000",
	}, overrides...)
}

// BuildExecutable compiles the main package at importPath into outputDirectory and returns the
// path of the executable.
func BuildExecutable(importPath, outputDirectory string) (string, error) {
	executable := filepath.Join(outputDirectory, path.Base(importPath))
	if output, err := exec.Command("go", "build", "-o", executable, importPath).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w: %s", importPath, err, output)
	}
	return executable, nil
}

// RunTestsWithExecutable is a TestMain that first builds the main package at importPath and stores
// the path of its executable.
func RunTestsWithExecutable(m *testing.M, importPath string, executable *string) {
	outputDirectory, err := os.MkdirTemp("", "zonebell-test-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	if *executable, err = BuildExecutable(importPath, outputDirectory); err != nil {
		panic(err)
	}
	m.Run()
}

// StartServer runs `executable serve` with environment and waits until it listens. The server logs
// to a file beside executable.
func StartServer(executable string, environment []string) (*Process, error) {
	logFile, err := os.CreateTemp(filepath.Dir(executable), "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := exec.Command(executable, "serve")
	command.Env = slices.Concat(os.Environ(), environment)
	command.Stdout = logFile
	command.Stderr = os.Stderr
	if err := command.Start(); err != nil {
		return nil, err
	}

	process := &Process{command: command}
	for deadline := time.Now().Add(WaitTimeout); time.Now().Before(deadline); time.Sleep(PollInterval) {
		if process.readAddresses(logFile.Name()) == nil {
			return process, nil
		}
	}
	process.Kill()
	return nil, fmt.Errorf("the server did not listen within %s", WaitTimeout)
}

// readAddresses decodes the log up to its "listening" entry, which contains the addresses.
func (p *Process) readAddresses(logPath string) error {
	logFile, err := os.Open(logPath)
	if err != nil {
		return err
	}
	defer logFile.Close()
	for entries := json.NewDecoder(logFile); p.Address == "" && err == nil; {
		err = entries.Decode(p)
	}
	return err
}

// Stop sends SIGTERM and returns an error unless the process exits with status 0.
func (p *Process) Stop() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return p.command.Wait()
}

// Kill sends SIGKILL and waits for the exit. It does nothing if the process has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
