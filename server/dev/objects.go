package main

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
)

// directoryStore is a backup.ObjectStore that keeps each object as a file under directory.
type directoryStore struct {
	directory string
}

// newDirectoryStore returns the store that belongs to one database.
func newDirectoryStore(databaseName string) directoryStore {
	return directoryStore{directory: filepath.Join("build", "objects", databaseName)}
}

func (s directoryStore) PutObject(_ context.Context, key string, content io.ReadSeeker) error {
	path := filepath.Join(s.directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Close())
}

func (s directoryStore) GetObject(_ context.Context, key string) (io.ReadCloser, error) {
	return os.Open(filepath.Join(s.directory, key))
}

func (s directoryStore) DeleteObject(_ context.Context, key string) error {
	return os.RemoveAll(filepath.Join(s.directory, key))
}
