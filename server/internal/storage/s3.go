package storage

import (
	"context"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"dutyline/server/internal/config"
)

type s3Store struct {
	client *s3.Client
	bucket string
}

func newS3Store(settings config.S3) s3Store {
	credentials := aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}
	options := s3.Options{
		Region:      settings.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) { return credentials, nil }),
		// Providers other than AWS refuse the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &settings.Endpoint, true
	}
	return s3Store{s3.New(options), settings.Bucket}
}

func (store s3Store) Put(ctx context.Context, key string, content io.ReadSeeker) error {
	if _, err := store.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &store.bucket, Key: &key, Body: content}); err != nil {
		return fmt.Errorf("put key %s: %w", key, err)
	}
	return nil
}

func (store s3Store) OpenRange(ctx context.Context, key string, offset, length int64) (io.ReadCloser, error) {
	byteRange := fmt.Sprintf("bytes=%d-%d", offset, offset+length-1)
	object, err := store.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &store.bucket, Key: &key, Range: &byteRange})
	if err != nil {
		return nil, fmt.Errorf("get key %s: %w", key, err)
	}
	return object.Body, nil
}

func (store s3Store) Delete(ctx context.Context, key string) error {
	if _, err := store.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &store.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete key %s: %w", key, err)
	}
	return nil
}
