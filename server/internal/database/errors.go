package database

import (
	"errors"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
)

// MapNotFound turns a missing row into a 404 for resource, and returns any other error unchanged.
func MapNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource, id)
	}
	return err
}

// IsDataError reports whether PostgreSQL refused the values themselves, so that a retry cannot succeed.
func IsDataError(err error) bool {
	if postgresError, found := errors.AsType[*pgconn.PgError](err); found {
		// SQLSTATE class 22 is "data exception", and 23 is "integrity constraint violation".
		return strings.HasPrefix(postgresError.Code, "22") || strings.HasPrefix(postgresError.Code, "23")
	}
	translated := []error{gorm.ErrDuplicatedKey, gorm.ErrForeignKeyViolated, gorm.ErrCheckConstraintViolated}
	return slices.ContainsFunc(translated, func(target error) bool { return errors.Is(err, target) })
}
