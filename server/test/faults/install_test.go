//go:build faults

package faults_test

import (
	"debug/elf"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestBuild_LinksNoSharedLibrary(t *testing.T) {
	t.Parallel()
	if runtime.GOOS != "linux" {
		t.Skipf("GOOS=%s does not link statically", runtime.GOOS)
	}
	binary, err := elf.Open(workingTreeBinaryPath)
	require.NoError(t, err)
	defer binary.Close()

	assert.Empty(t, lo.Must(binary.ImportedLibraries()))
}

// installFromClone builds the last commit in a fresh clone, moves the binary out, and deletes the clone.
func installFromClone(t *testing.T) string {
	cloneDirectory, installedPath := filepath.Join(t.TempDir(), "clone"), filepath.Join(t.TempDir(), "turnout")
	require.NoError(t, runCommand(exec.CommandContext(suiteContext, "git", "clone", repositoryDirectory, cloneDirectory)))
	builtPath, err := buildBinary(cloneDirectory)
	require.NoError(t, err)
	require.NoError(t, os.Rename(builtPath, installedPath))
	require.NoError(t, os.RemoveAll(cloneDirectory))
	return installedPath
}

func TestInstall_RecordsPunchWithoutTheCheckout(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, installFromClone(t), nil)
	server := d.servers[0]
	pageQuery := url.Values{"organizationCode": {organizationCode}, "codeChallenge": {codeChallenge}, "state": {"state"}, "redirectUri": {"turnout://auth"}}
	page := server.requireSuccess(anonymous.buildGet("/auth/sign-in?" + pageQuery.Encode()))
	require.Contains(t, string(page.body), "<form")
	worker := d.createWorker()

	punch := decodeBody[api.Punch](server.requireSuccess(worker.buildPost("/punches", buildPunchInput(api.PunchKindIn))))

	timecard := decodeBody[api.Timecard](server.requireSuccess(worker.buildGet("/timecard")))
	assert.Equal(t, []api.Punch{punch}, lo.FlatMap(timecard.Days, func(day api.TimecardDay, _ int) []api.Punch { return day.Punches }))
}

func TestRestore_ReproducesEveryRowAndResponse(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)
	pair := createPair(newWriter(d))
	require.NoError(t, pair.sendRound())
	worker := pair.workers[0]
	paths := []string{"/me", "/organization", "/timecard", "/pto", "/requests?tab=mine", "/messages", "/attachments/" + d.sendAttachment(worker).String()}
	readResponses := func(server *apiServer) []string {
		return lo.Map(paths, func(path string, _ int) string { return string(server.requireSuccess(worker.buildGet(path)).body) })
	}
	d.waitForEmptyOutbox()
	backupDirectory := t.TempDir()
	restoredSettings := lo.Assign(d.settings, map[string]string{
		"DATABASE_URL":         d.postgres.createDatabase("turnout_restored"),
		"ATTACHMENT_DIRECTORY": filepath.Join(t.TempDir(), "attachments"),
	})

	require.NoError(t, runDocumentedCommands("Back up", backupDirectory, buildShellEnvironment(t, d.settings)))
	require.NoError(t, runDocumentedCommands("Restore", backupDirectory, buildShellEnvironment(t, restoredSettings)))

	assert.Equal(t, loadAllRows(t, d.settings), loadAllRows(t, restoredSettings))
	assert.Equal(t, readResponses(d.servers[0]), readResponses(startServer(t, workingTreeBinaryPath, restoredSettings)))
}

func TestSIGTERM_FinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)
	server := d.servers[0]
	releaseLock, result := d.startBlockedWrite(server)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	waitUntil(t, "the server refuses new requests", func() bool { return !server.isReady() })
	releaseLock()

	assert.True(t, lo.Must((<-result).Unpack()).isSuccess())
	waitUntil(t, "the server has exited", server.hasExited)
	assert.Zero(t, server.command.ProcessState.ExitCode())
}

func (d *deployment) sendAttachment(recipient account) uuid.UUID {
	upload := request{token: d.admin.token, method: http.MethodPost, path: "/attachments"}
	upload.contentType, upload.body = testserver.BuildUploadBody("Checklist.pdf", []byte("%PDF-1.4\nchecklist\n"), nil)
	attachment := decodeBody[api.Attachment](d.servers[0].requireSuccess(upload))

	input := buildMessageInput(recipient)
	input.AttachmentIDs = &[]uuid.UUID{attachment.ID}
	d.servers[1].requireSuccess(d.admin.buildPost("/messages", input))
	return attachment.ID
}

func buildShellEnvironment(t *testing.T, settings map[string]string) []string {
	return append(formatEnvironment(settings), "PATH="+findPostgresDirectory(t)+":"+os.Getenv("PATH"))
}

// loadAllRows returns the sorted text form of each table's rows.
func loadAllRows(t *testing.T, settings map[string]string) map[string][]string {
	db := openStore(t, settings).DB
	tables := lo.Must(db.Migrator().GetTables())
	require.Contains(t, tables, "punches")
	return lo.SliceToMap(tables, func(table string) (string, []string) {
		var rows []string
		require.NoError(t, db.Raw(fmt.Sprintf("SELECT whole_row::text FROM %s AS whole_row ORDER BY 1", table)).Scan(&rows).Error)
		return table, rows
	})
}
