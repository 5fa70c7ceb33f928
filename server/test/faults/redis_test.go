//go:build faults

package faults_test

import (
	"crypto/rand"
	"errors"
	"fmt"
	"syscall"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
)

type redisServer struct {
	*process
	url string
}

// startRedis starts a Redis without persistence, so it is empty after a restart.
func startRedis(t *testing.T) *redisServer {
	port, password := allocatePort(t), rand.Text()
	server := &redisServer{url: fmt.Sprintf("redis://:%s@%s", password, formatAddress(port))}
	server.process = startProcess(t, program{
		path:             "redis-server",
		arguments:        []string{"--bind", loopbackHost, "--port", port, "--requirepass", password, "--save", "", "--loglevel", "warning"},
		workingDirectory: t.TempDir(),
		cleanupSignal:    syscall.SIGKILL,
		isReady:          func() bool { return server.executeCommand("PING") == nil },
	})
	return server
}

func (s *redisServer) executeCommand(name string) error {
	client := redis.NewClient(lo.Must(redis.ParseURL(s.url)))
	return errors.Join(client.Do(suiteContext, name).Err(), client.Close())
}
