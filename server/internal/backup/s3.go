package backup

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"zonebell/server/internal/config"
)

// responseHeaderTimeout ends an attempt on an unresponsive endpoint long before TransferTimeout.
const responseHeaderTimeout = 20 * time.Second

// s3Store is the ObjectStore on an S3-compatible service. The SDK's errors name their operation.
type s3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store returns the store of settings, or nil if S3 is not configured. It does not load the
// SDK's default configuration, so it takes no credentials or endpoint from AWS variables, shared
// files or an instance metadata service.
func NewS3Store(settings config.S3) ObjectStore {
	if !settings.IsConfigured() {
		return nil
	}
	client := s3.New(s3.Options{
		BaseEndpoint: aws.String(settings.Endpoint),
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// By default the bucket becomes a subdomain, for which a self-hosted service has no DNS record.
		UsePathStyle: true,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
	})
	return &s3Store{client: client, bucket: settings.Bucket}
}

// PutObject implements ObjectStore.
func (s *s3Store) PutObject(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.bucket,
		Key:         &key,
		Body:        content,
		ContentType: aws.String("application/json"),
	})
	return err
}

// GetObject implements ObjectStore.
func (s *s3Store) GetObject(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isAbsent := errors.AsType[*types.NoSuchKey](err); isAbsent {
		return nil, fs.ErrNotExist
	}
	if err != nil {
		return nil, err
	}
	return output.Body, nil
}

// DeleteObject implements ObjectStore.
func (s *s3Store) DeleteObject(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return err
}
