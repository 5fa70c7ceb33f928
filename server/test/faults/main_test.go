//go:build faults

// Package faults_test runs the production binary while its dependencies fail. Each test starts its own
// PostgreSQL cluster, Redis, SMTP server and push relay on loopback ports, and uses no other.
package faults_test

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"os/signal"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/redis/go-redis/v9/logging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	// suiteTimeout is below the -timeout of `npm run test:faults`, which would end the tests without their cleanups.
	suiteTimeout = 15 * time.Minute
	waitTimeout  = 3 * time.Minute
	pollInterval = 50 * time.Millisecond
)

var (
	repositoryDirectory = lo.Must(filepath.Abs("../../.."))
	// suiteContext ends at suiteTimeout or on an interrupt, which fails every request and wait.
	suiteContext context.Context
	// workingTreeBinaryPath is the server with uncommitted changes included.
	workingTreeBinaryPath string
)

func TestMain(m *testing.M) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, suiteTimeout)
	defer cancel()
	suiteContext = ctx
	logging.Disable()

	workingTreeBinaryPath = lo.Must(buildBinary(repositoryDirectory))
	m.Run()
}

func buildBinary(checkoutDirectory string) (string, error) {
	return filepath.Join(checkoutDirectory, "dist", "turnout"), runDocumentedCommands("Build the server", checkoutDirectory, os.Environ())
}

// runDocumentedCommands runs the first sh block under heading in docs/operations.md.
func runDocumentedCommands(heading, workingDirectory string, environment []string) error {
	page, err := os.ReadFile(filepath.Join(repositoryDirectory, "docs", "operations.md"))
	if err != nil {
		return err
	}
	match := regexp.MustCompile("(?s)# " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(page)
	if match == nil {
		return fmt.Errorf("docs/operations.md has no sh block under heading %q", heading)
	}
	command := exec.CommandContext(suiteContext, "sh", "-euc", string(match[1]))
	command.Dir, command.Env = workingDirectory, environment
	return runCommand(command)
}

func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("run %s: %w\n%s", command, err, output)
	}
	return nil
}

// waitUntil polls on the test's goroutine, so isSatisfied may use require.
func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	ctx, cancel := context.WithTimeout(suiteContext, waitTimeout)
	defer cancel()
	for !isSatisfied() {
		require.NoError(t, ctx.Err(), "wait until %s", description)
		time.Sleep(pollInterval)
	}
}
