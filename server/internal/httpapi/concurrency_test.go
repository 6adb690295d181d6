package httpapi_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databasetest"
)

// pushConcurrently starts pushing occurrences in batches of batchSize, four batches at a time. The
// channel receives the first error, or nil, when all pushes have ended.
func pushConcurrently(device testClient, occurrences []apitest.Record, batchSize int) <-chan error {
	result := make(chan error, 1)
	go func() {
		var pushes errgroup.Group
		pushes.SetLimit(4)
		for chunk := range slices.Chunk(occurrences, batchSize) {
			pushes.Go(func() error {
				_, err := device.PushRecords(apitest.Batch{Occurrences: chunk})
				return err
			})
		}
		result <- pushes.Wait()
	}()
	return result
}

// startBlockedPush starts a push that waits for the account lock of the returned transaction.
func startBlockedPush(t *testing.T, server *testServer) (*gorm.DB, <-chan error) {
	t.Helper()
	device := server.newDevice()
	tx := server.db.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec("SELECT FROM accounts FOR UPDATE").Error)

	pushResult := pushConcurrently(device, apitest.BuildRecords(1, apitest.NewOccurrence), 1)
	databasetest.WaitForBlockedStatement(t, server.db)
	return tx, pushResult
}

func TestPagingReaderMissesNoRecordOfConcurrentPushes(t *testing.T) {
	device := startServer(t).newDevice()
	occurrences := apitest.BuildRecords(1500, apitest.NewOccurrence)
	// Small pushes that start after a large one would commit before it without the account lock.
	largePushes := pushConcurrently(device, occurrences[:1200], 100)
	smallPushes := pushConcurrently(device, occurrences[1200:], 1)

	var pulled []apitest.Record
	page := apitest.Page{}
	for isPushing := true; isPushing || page.HasMore; {
		isPushing = len(largePushes) == 0 || len(smallPushes) == 0
		page = device.pull(page.NextSince)
		pulled = append(pulled, page.Occurrences...)
	}

	require.NoError(t, <-largePushes)
	require.NoError(t, <-smallPushes)
	require.Equal(t, len(occurrences), len(pulled))
	assert.Equal(t, apitest.IndexByID(occurrences), apitest.IndexByID(pulled))
}

func TestConcurrentPushesOfOneRecordKeepLatestVersion(t *testing.T) {
	device := startServer(t).newDevice()
	occurrence := apitest.NewOccurrence()
	var versions []apitest.Record
	for _, version := range []int{3, 7, 1, 8, 2, 6, 4, 5} {
		versions = append(versions, occurrence.WithVersion(version))
	}

	require.NoError(t, <-pushConcurrently(device, versions, 1))

	assert.Equal(t, []apitest.Record{occurrence.WithVersion(8)}, device.pull("").Occurrences)
}

func TestConcurrentPushesDoNotExceedQuota(t *testing.T) {
	server := startServer(t, "RECORD_QUOTA=25")

	require.NoError(t, <-pushConcurrently(server.newDevice(), apitest.BuildRecords(80, apitest.NewOccurrence), 10))

	assert.Equal(t, 25, server.countRows("records"))
}

func TestPushThatWaitsForAccountDeletionStoresNothing(t *testing.T) {
	server := startServer(t)
	tx, pushResult := startBlockedPush(t, server)

	require.NoError(t, tx.Exec("UPDATE accounts SET deleted_at = now()").Error)
	require.NoError(t, tx.Commit().Error)

	assert.ErrorContains(t, <-pushResult, "status 410")
	assert.Zero(t, server.countRows("records"))
}
