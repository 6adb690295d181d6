// Package s3test runs an S3 server in the test's process.
package s3test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/config"
)

const (
	bucket      = "zonebell"
	accessKeyID = "test-access-key"
)

// Server is an S3 server with one bucket, on a loopback port.
type Server struct {
	Settings config.S3
	// IsUnavailable makes every request answer 503.
	IsUnavailable atomic.Bool
	// RequestCount includes the requests that are paused.
	RequestCount atomic.Int64

	t       testing.TB
	backend *s3mem.Backend
	pause   sync.RWMutex
}

// StartServer returns a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{t: t, backend: s3mem.New()}
	require.NoError(t, server.backend.CreateBucket(bucket))
	httpServer := httptest.NewServer(server.wrapHandler(gofakes3.New(server.backend).Server()))
	t.Cleanup(httpServer.Close)
	server.Settings = config.S3{
		// With an IP address, the SDK would use path-style URLs whatever its options are.
		Endpoint:        strings.Replace(httpServer.URL, "127.0.0.1", "localhost", 1),
		Region:          "test-region",
		Bucket:          bucket,
		AccessKeyID:     accessKeyID,
		SecretAccessKey: "test-secret-key",
	}
	return server
}

// BuildEnvironment returns Settings as NAME=value entries.
func (s *Server) BuildEnvironment() []string {
	return []string{
		"S3_ENDPOINT=" + s.Settings.Endpoint,
		"S3_REGION=" + s.Settings.Region,
		"S3_BUCKET=" + s.Settings.Bucket,
		"S3_ACCESS_KEY_ID=" + s.Settings.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + s.Settings.SecretAccessKey,
	}
}

// ListKeys returns the keys of the stored objects.
func (s *Server) ListKeys() []string {
	s.t.Helper()
	objects, err := s.backend.ListBucket(bucket, nil, gofakes3.ListBucketPage{})
	require.NoError(s.t, err)
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

// DeleteAllObjects empties the bucket.
func (s *Server) DeleteAllObjects() {
	s.t.Helper()
	_, err := s.backend.DeleteMulti(bucket, s.ListKeys()...)
	require.NoError(s.t, err)
}

// PauseRequests blocks every new request until resume is called or the test ends.
func (s *Server) PauseRequests() (resume func()) {
	s.pause.Lock()
	resume = sync.OnceFunc(s.pause.Unlock)
	s.t.Cleanup(resume)
	return resume
}

func (s *Server) wrapHandler(next http.Handler) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.RequestCount.Add(1)
		s.pause.RLock()
		defer s.pause.RUnlock()
		switch {
		case s.IsUnavailable.Load():
			writer.WriteHeader(http.StatusServiceUnavailable)
		// gofakes3 itself ignores credentials.
		case !strings.Contains(request.Header.Get("Authorization"), "Credential="+accessKeyID+"/"):
			writer.WriteHeader(http.StatusForbidden)
		default:
			next.ServeHTTP(writer, request)
		}
	}
}
