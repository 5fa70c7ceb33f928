//go:build faults

package faults_test

import (
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

type postgresCluster struct {
	*process
	port     string
	password string
}

// findPostgresDirectory returns the directory of PostgreSQL's programs. Debian keeps initdb off PATH.
func findPostgresDirectory(t *testing.T) string {
	if path, err := exec.LookPath("initdb"); err == nil {
		return filepath.Dir(lo.Must(filepath.EvalSymlinks(path)))
	}
	output, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err, "PATH has neither initdb nor a working pg_config; install the PostgreSQL server")
	return strings.TrimSpace(string(output))
}

// createClusterDirectory returns a directory and its owner. That is nobody for root, whom PostgreSQL refuses.
func createClusterDirectory(t *testing.T) (string, *syscall.Credential) {
	directory, err := os.MkdirTemp("", "turnout-faults-") // Another user cannot enter the parent of t.TempDir.
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	if os.Geteuid() != 0 {
		return directory, nil
	}
	account, err := user.Lookup("nobody")
	require.NoError(t, err)
	userID, groupID := lo.Must(strconv.Atoi(account.Uid)), lo.Must(strconv.Atoi(account.Gid))
	require.NoError(t, os.Chown(directory, userID, groupID))
	return directory, &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

// startPostgres starts a cluster with the default durability settings and the unprivileged role turnout.
func startPostgres(t *testing.T) *postgresCluster {
	cluster := &postgresCluster{port: allocatePort(t), password: rand.Text()}
	programDirectory := findPostgresDirectory(t)
	directory, credential := createClusterDirectory(t)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "password"), []byte(cluster.password), 0o644))
	require.NoError(t, runCommand(program{
		path: filepath.Join(programDirectory, "initdb"),
		arguments: []string{
			"--pgdata=data", "--username=postgres", "--auth=scram-sha-256", "--pwfile=password", "--encoding=UTF8", "--no-sync",
		},
		workingDirectory: directory,
		credential:       credential,
	}.buildCommand()))

	cluster.process = startProcess(t, program{
		path:             filepath.Join(programDirectory, "postgres"),
		arguments:        []string{"-D", "data", "-h", loopbackHost, "-p", cluster.port, "-c", "unix_socket_directories="},
		workingDirectory: directory,
		credential:       credential,
		cleanupSignal:    syscall.SIGQUIT,
		isReady:          func() bool { return cluster.executeAsSuperuser("SELECT 1") == nil },
	})
	require.NoError(t, cluster.executeAsSuperuser(fmt.Sprintf("CREATE ROLE turnout LOGIN PASSWORD '%s'", cluster.password)))
	return cluster
}

// createDatabase returns the DATABASE_URL of a new, empty database.
func (c *postgresCluster) createDatabase(name string) string {
	require.NoError(c.t, c.executeAsSuperuser(fmt.Sprintf("CREATE DATABASE %s OWNER turnout ENCODING 'UTF8' TEMPLATE template0", name)))
	return c.buildURL("turnout", name)
}

func (c *postgresCluster) buildURL(role, databaseName string) string {
	return fmt.Sprintf("postgres://%s:%s@%s/%s?sslmode=disable", role, c.password, formatAddress(c.port), databaseName)
}

func (c *postgresCluster) executeAsSuperuser(statement string) error {
	connection, err := pgx.Connect(suiteContext, c.buildURL("postgres", "postgres"))
	if err != nil {
		return err
	}
	_, err = connection.Exec(suiteContext, statement)
	return errors.Join(err, connection.Close(suiteContext))
}
