package api

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/schema"
)

// deactivatedUploadPeriod is how long a deactivated user may still upload earlier records.
const deactivatedUploadPeriod = 14 * 24 * time.Hour

// guard enforces what openapi.yaml declares for each operation: roles, rate limit and schemas.
type guard struct {
	*platform.Dependencies
	router routers.Router
}

type routeKey struct{}

func newGuard(dependencies *platform.Dependencies) (guard, error) {
	document, err := schema.GetDocument()
	if err != nil {
		return guard{}, err
	}
	router, err := gorillamux.NewRouter(document)
	if err != nil {
		return guard{}, fmt.Errorf("build router from openapi.yaml: %w", err)
	}
	return guard{dependencies, router}, nil
}

func getRouteInput(c fiber.Ctx) *openapi3filter.RequestValidationInput {
	return fiber.Locals[*openapi3filter.RequestValidationInput](c, routeKey{})
}

func hasExtension(c fiber.Ctx, name string) bool {
	return getRouteInput(c).Route.Operation.Extensions[name] == true
}

func (guard guard) findRoute(c fiber.Ctx) error {
	request, err := adaptor.ConvertRequest(c, false)
	if err != nil {
		return fiber.ErrBadRequest
	}
	route, pathParameters, err := guard.router.FindRoute(request)
	if err != nil {
		return apperror.NewNotFound("route", c.Method()+" "+c.Path())
	}
	c.Locals(routeKey{}, &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route})
	return c.Next()
}

func (guard guard) newRateLimiter() fiber.Handler {
	return limiter.New(limiter.Config{
		Next:         func(c fiber.Ctx) bool { return !hasExtension(c, "x-rate-limited") },
		Max:          guard.Config.AuthRateLimit,
		Expiration:   time.Minute,
		KeyGenerator: func(c fiber.Ctx) string { return c.IP() + getRouteInput(c).Route.Path },
		LimitReached: func(fiber.Ctx) error { return fiber.ErrTooManyRequests },
	})
}

// authorize denies by default: only an explicit empty `security` list makes an operation public.
func (guard guard) authorize(c fiber.Ctx) error {
	security := getRouteInput(c).Route.Operation.Security
	if security != nil && len(*security) == 0 {
		return c.Next()
	}
	now := guard.Now()
	token := strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
	caller, err := auth.Authenticate(guard.DB.WithContext(c.Context()), guard.Config.JWTSecret, token, now)
	if err != nil {
		return err
	}
	if caller.DeactivatedAt != nil &&
		(!hasExtension(c, "x-allow-deactivated") || now.Sub(*caller.DeactivatedAt) > deactivatedUploadPeriod) {
		return newDeactivatedError(caller)
	}
	if security == nil || !slices.Contains((*security)[0]["bearerAuth"], string(caller.Role)) {
		return apperror.New(http.StatusForbidden, "forbidden", "role %s may not call this operation", caller.Role)
	}
	c.SetContext(auth.WithCaller(c.Context(), caller))
	return c.Next()
}

// newDeactivatedError also reports a deletion, so that a phone that did not get the receipt wipes its data.
func newDeactivatedError(caller auth.Principal) error {
	if caller.IsDeleted {
		return auth.NewDeactivatedError().WithField("user", "deletionRequested")
	}
	return auth.NewDeactivatedError()
}

func (guard guard) validate(c fiber.Ctx) error {
	input := getRouteInput(c)
	body := input.Route.Operation.RequestBody
	hasJSONBody := body != nil && body.Value.Content.Get(fiber.MIMEApplicationJSON) != nil
	input.Options = &openapi3filter.Options{
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		// A sync validates each item separately, so that one bad item does not fail the others.
		ExcludeRequestBody: !hasJSONBody || input.Route.Path == "/sync",
	}
	if err := openapi3filter.ValidateRequest(c.Context(), input); err != nil {
		return schema.MapValidationError(err)
	}
	return c.Next()
}
