paths:
  /sync:
    post:
      operationId: syncRecords
      summary: Upload queued items and download the caller's records since a cursor
      description: Each item is validated and answered separately. A retry is idempotent.
      security: [{ bearerAuth: [driver, manager] }]
      x-allow-deactivated: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SyncRequest' } } }
      responses:
        '200':
          description: One result for each item, in request order
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncResponse' } } }
components:
  schemas:
    SyncRequest:
      type: object
      additionalProperties: false
      required: [cursor, items]
      properties:
        cursor:
          type: integer
          format: int64
          minimum: 0
          maximum: 9007199254740991
          description: The cursor of the last response; 0 downloads the last 14 log days
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/SyncItem' } }
    SyncResponse:
      type: object
      required: [results, records, cursor, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        records: { type: array, items: { $ref: '#/components/schemas/SyncItem' } }
        cursor: { type: integer, format: int64 }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    SyncResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/SyncOutcome' }
        error: { $ref: '#/components/schemas/ErrorBody' }
    SyncOutcome: { type: string, enum: [accepted, duplicate, rejected] }
    SyncItem:
      description: A client-generated `id`, `userId`, `deviceId`, `occurredAt`, `kind` and `payload`
      x-go-type: json.RawMessage
