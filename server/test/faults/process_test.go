//go:build faults

package faults_test

import (
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	loopbackHost = "127.0.0.1"
	// Ports are below the ephemeral range, so that the kernel gives none to another socket while its process is down.
	minPort             = 20_000
	portCount           = 12_000
	maxPortAttemptCount = 100
	logTailLineCount    = 15
)

var allocatedPorts sync.Map

func allocatePort(t *testing.T) string {
	for range maxPortAttemptCount {
		port := fmt.Sprint(minPort + rand.IntN(portCount))
		if _, isAllocated := allocatedPorts.LoadOrStore(port, true); isAllocated {
			continue
		}
		if listener, err := net.Listen("tcp", formatAddress(port)); err == nil {
			require.NoError(t, listener.Close())
			return port
		}
	}
	t.Fatalf("no free port in %d attempts", maxPortAttemptCount)
	return ""
}

func formatAddress(port string) string { return net.JoinHostPort(loopbackHost, port) }

// program describes how to run a child process.
type program struct {
	path             string
	arguments        []string
	environment      map[string]string
	workingDirectory string
	// credential is nil for the current user.
	credential *syscall.Credential
	// cleanupSignal must end the process and its children at once.
	cleanupSignal syscall.Signal
	isReady       func() bool
}

// buildCommand passes on nothing of the test's own environment, which may name the developer's services.
func (p program) buildCommand() *exec.Cmd {
	command := exec.Command(p.path, p.arguments...)
	command.Dir, command.Env = p.workingDirectory, formatEnvironment(p.environment)
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	return command
}

func formatEnvironment(variables map[string]string) []string {
	return append(lo.MapToSlice(variables, func(name, value string) string { return name + "=" + value }), "LC_ALL=C")
}

// process is a program that a test can stop and start again. It is stopped when the test ends.
type process struct {
	program
	t       *testing.T
	logFile *os.File
	command *exec.Cmd
	exited  chan struct{}
}

func startProcess(t *testing.T, program program) *process {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	p := &process{program: program, t: t, logFile: logFile}
	t.Cleanup(func() {
		if p.command != nil && !p.hasExited() {
			_ = p.command.Process.Signal(p.cleanupSignal) // It fails only when the process has just exited.
			<-p.exited
		}
		if t.Failed() {
			t.Logf("log of %s:\n%s", p.path, p.readLogTail())
		}
		require.NoError(t, logFile.Close())
	})
	p.start()
	return p
}

func (p *process) start() {
	command, exited := p.buildCommand(), make(chan struct{})
	command.Stdout, command.Stderr = p.logFile, p.logFile
	require.NoError(p.t, command.Start())
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // The result stays in ProcessState.
		close(exited)
	}()
	waitUntil(p.t, p.path+" is ready", func() bool {
		require.False(p.t, p.hasExited(), "%s exited at startup", p.path)
		return p.isReady()
	})
}

func (p *process) stop(signal syscall.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
	waitUntil(p.t, p.path+" has exited", p.hasExited)
}

// suspend returns once every thread has stopped, which can be well after the signal is sent.
func (p *process) suspend() {
	suspendProcesses(p.t, p.command.Process.Pid)
	_, err := syscall.Wait4(p.command.Process.Pid, nil, syscall.WUNTRACED, nil)
	require.NoError(p.t, err)
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (p *process) readLogTail() string {
	lines := strings.Split(string(lo.Must(os.ReadFile(p.logFile.Name()))), "\n")
	lines = lo.Reject(lines, func(line string, _ int) bool {
		return strings.Contains(line, `"level":"INFO"`) || strings.Contains(line, `"status":503`)
	})
	return strings.Join(lo.Subset(lines, -logTailLineCount, logTailLineCount), "\n")
}

// suspendProcesses leaves the connections of processIDs open and unanswered, as a network partition does.
func suspendProcesses(t *testing.T, processIDs ...int) (resumeProcesses func()) {
	resumeProcesses = sync.OnceFunc(func() {
		for _, processID := range processIDs {
			_ = syscall.Kill(processID, syscall.SIGCONT) // It fails only when the process has exited.
		}
	})
	t.Cleanup(resumeProcesses)
	for _, processID := range processIDs {
		require.NoError(t, syscall.Kill(processID, syscall.SIGSTOP))
	}
	return resumeProcesses
}
