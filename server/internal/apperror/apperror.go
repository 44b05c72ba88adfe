// Package apperror defines the errors that the API reports to clients.
package apperror

import (
	"fmt"
	"net/http"

	"dutyline/server/internal/contract"
)

// Error is a failure with an HTTP status and a stable code. Any other error is a 500.
type Error struct {
	Status      int
	Code        string
	Message     string
	FieldErrors []contract.FieldError
}

func (err *Error) Error() string { return err.Code + ": " + err.Message }

// ToBody returns the response body for the error.
func (err *Error) ToBody() contract.ErrorBody {
	return contract.ErrorBody{
		Code:        err.Code,
		Message:     err.Message,
		FieldErrors: append([]contract.FieldError{}, err.FieldErrors...),
	}
}

// New returns an error with a formatted message.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewNotFound reports a record that does not exist, or that the caller may not know of.
func NewNotFound(resource string, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v does not exist", resource, id)
}

// NewInvalidField reports one field that breaks the rule named by code.
func NewInvalidField(field, code, format string, arguments ...any) *Error {
	return New(http.StatusBadRequest, "invalid_request", format, arguments...).WithField(field, code)
}

// WithField adds a field error and returns err.
func (err *Error) WithField(field, code string) *Error {
	err.FieldErrors = append(err.FieldErrors, contract.FieldError{Field: field, Code: code})
	return err
}
