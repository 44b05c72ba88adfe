package config

// Storage selects where file contents are kept: in S3 when a bucket is set, and otherwise on disk.
type Storage struct {
	Directory string `env:"STORAGE_DIRECTORY" envDefault:"data/files"`
	S3        S3     `envPrefix:"S3_"`
}

// S3 holds the settings of an S3-compatible object store.
type S3 struct {
	Bucket string `env:"BUCKET"`
	Region string `env:"REGION" envDefault:"us-east-1"`
	// Endpoint is the URL of a provider other than AWS.
	Endpoint        string `env:"ENDPOINT"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}
