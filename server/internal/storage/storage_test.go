package storage_test

import (
	"io"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/config"
	"dutyline/server/internal/storage"
)

func startFakeS3(t *testing.T) config.S3 {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("files"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{Bucket: "files", Region: "us-east-1", Endpoint: server.URL, AccessKeyID: "key", SecretAccessKey: "secret"}
}

// runOnEachStore runs test on a store that holds "0123456789" under the key "fleet/file".
func runOnEachStore(t *testing.T, test func(t *testing.T, store storage.Store)) {
	for name, settings := range map[string]config.Storage{"disk": {Directory: t.TempDir()}, "S3": {S3: startFakeS3(t)}} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.New(settings)
			require.NoError(t, err)
			require.NoError(t, store.Put(t.Context(), "fleet/file", strings.NewReader("0123456789")))
			test(t, store)
		})
	}
}

func TestOpenRangeReturnsOnlyThatRange(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		reader, err := store.OpenRange(t.Context(), "fleet/file", 2, 3)
		require.NoError(t, err)

		content, err := io.ReadAll(reader)

		require.NoError(t, err)
		require.NoError(t, reader.Close())
		assert.Equal(t, "234", string(content))
	})
}

func TestDeletedKeyCannotBeOpened(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Delete(t.Context(), "fleet/file"))

		_, err := store.OpenRange(t.Context(), "fleet/file", 0, 10)

		assert.Error(t, err)
	})
}

func TestDeletingAMissingKeySucceeds(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		assert.NoError(t, store.Delete(t.Context(), "fleet/missing"))
	})
}

func TestBucketNeedsCredentials(t *testing.T) {
	_, err := storage.New(config.Storage{S3: config.S3{Bucket: "files"}})

	assert.ErrorContains(t, err, "S3_ACCESS_KEY_ID")
}
