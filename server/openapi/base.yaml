info:
  title: Dutyline API
  version: 1.1.0
  description: >-
    The scopes of `bearerAuth` are the roles that may call an operation. Tags name the app's cached
    data: a GET provides its tags, and any other method invalidates them. No string may contain NUL.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness probe
      security: []
      responses:
        '204': { description: The process is serving requests }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page
      schema: { type: string, maxLength: 100 }
  responses:
    Error:
      description: The request failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    LogDate:
      type: string
      description: A calendar date in the fleet's time zone
      pattern: '^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$'
    Name: { type: string, minLength: 1, maxLength: 120, pattern: '^\s*[^\s\x00][^\x00]*$' }
    Note: { type: string, minLength: 1, maxLength: 1000, pattern: '^\s*[^\s\x00][^\x00]*$' }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    ErrorBody:
      type: object
      required: [code, message, fieldErrors]
      properties:
        code: { type: string, description: A stable identifier that the app translates }
        message: { type: string, description: Technical English for developers }
        fieldErrors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: The dot-separated path of the field }
        code: { type: string, description: The schema keyword or rule that failed }
