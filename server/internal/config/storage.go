package config

// Storage selects where file contents are kept.
type Storage struct {
	Directory string `env:"STORAGE_DIRECTORY" envDefault:"data/files"`
}
