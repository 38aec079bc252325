// Package media keeps videos and images in the directory that the API and the workers share.
package media

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Name is a file's slash-separated path in a Store. Names are built only from server-generated IDs.
type Name string

const (
	// VideoDirectory holds complete and partial uploads.
	VideoDirectory Name = "videos"
	imageDirectory Name = "images"
)

// VideoName returns the name of an upload's content.
func VideoName(videoID uuid.UUID) Name {
	return VideoDirectory + "/" + Name(videoID.String())
}

// UploadInfoName returns the name of the file in which tusd describes an upload.
func UploadInfoName(videoID uuid.UUID) Name {
	return VideoName(videoID) + ".info"
}

// PanoramaName returns the name of a measurement's panorama.
func PanoramaName(measurementID uuid.UUID) Name {
	return imageDirectory + "/" + Name(measurementID.String()) + "-panorama.jpg"
}

// ThumbnailName returns the name of a measurement's thumbnail.
func ThumbnailName(measurementID uuid.UUID) Name {
	return imageDirectory + "/" + Name(measurementID.String()) + "-thumbnail.jpg"
}

// Store is a directory whose file removals are recorded in the database first.
type Store struct {
	directory string
	db        *gorm.DB

	flushMutex sync.Mutex
}

// NewStore creates directory and its subdirectories if needed.
func NewStore(directory string, db *gorm.DB) (*Store, error) {
	absolute, err := filepath.Abs(directory)
	if err != nil {
		return nil, fmt.Errorf("resolve data directory: %w", err)
	}
	store := &Store{directory: absolute, db: db}
	for _, name := range []Name{VideoDirectory, imageDirectory} {
		if err := os.MkdirAll(store.Path(name), 0o750); err != nil {
			return nil, fmt.Errorf("create data directory: %w", err)
		}
	}
	return store, nil
}

// Path returns the absolute path of name.
func (s *Store) Path(name Name) string {
	return filepath.Join(s.directory, filepath.FromSlash(string(name)))
}

// Open opens a file for reading.
func (s *Store) Open(name Name) (*os.File, error) {
	file, err := os.Open(s.Path(name))
	return file, ConvertError(err)
}

// Write stores content durably, and cancels a pending removal of name. The file may
// be partial after an error, so no row may refer to it before tx commits.
func (s *Store) Write(tx *gorm.DB, name Name, content []byte) error {
	if err := tx.Delete(&obsoleteFile{Name: name}).Error; err != nil {
		return fmt.Errorf("cancel removal of %s: %w", name, err)
	}
	file, err := os.Create(s.Path(name))
	if err != nil {
		return ConvertError(err)
	}
	_, err = file.Write(content)
	return ConvertError(errors.Join(err, file.Sync(), file.Close()))
}

// Flush writes an existing file to disk. Calls are serialized, which keeps the disk's queue short.
func (s *Store) Flush(name Name) error {
	s.flushMutex.Lock()
	defer s.flushMutex.Unlock()
	file, err := os.OpenFile(s.Path(name), os.O_WRONLY, 0)
	if err != nil {
		return ConvertError(err)
	}
	return ConvertError(errors.Join(file.Sync(), file.Close()))
}

// CheckWritable writes and removes one byte in VideoDirectory.
func (s *Store) CheckWritable() error {
	file, err := os.CreateTemp(s.Path(VideoDirectory), ".probe-")
	if err != nil {
		return err
	}
	_, err = file.Write([]byte{0})
	return errors.Join(err, file.Close(), os.Remove(file.Name()))
}
