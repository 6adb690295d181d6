package worker

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRetryDelayDoublesUpToLimit(t *testing.T) {
	for retryCount, expectedDelay := range map[int]time.Duration{
		0:             time.Second,
		3:             8 * time.Second,
		10:            15 * time.Minute,
		maxRetryCount: 15 * time.Minute,
	} {
		assert.Equal(t, expectedDelay, computeRetryDelay(retryCount, nil, nil), "retryCount %d", retryCount)
	}
}

func TestRunRejectsMalformedRedisURLWithoutQuotingIt(t *testing.T) {
	err := Run(t.Context(), Options{RedisURL: "redis://user:secret@[malformed"})

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestRunFailsIfRedisIsUnreachableAtStart(t *testing.T) {
	err := Run(t.Context(), Options{RedisURL: "unix://" + filepath.Join(t.TempDir(), "absent.sock")})

	assert.ErrorContains(t, err, "ping Redis")
}
