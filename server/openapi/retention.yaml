paths:
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Deactivate the caller's account and delete their data
      description: >-
        Duty records and DVIRs, with the user's name and licence number, are purged six months
        later. The last manager of a fleet with other active users gets a 409.
      security: [{ bearerAuth: [driver, manager] }]
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } }
      responses:
        '200':
          description: The request is recorded
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DeletionReceipt' } } }
components:
  schemas:
    DeletionRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
    DeletionReceipt:
      type: object
      required: [purgeAt]
      properties:
        purgeAt: { $ref: '#/components/schemas/Timestamp' }
