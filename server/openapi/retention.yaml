paths:
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Deactivate the caller's account and delete their data
      description: >-
        Duty records and DVIRs, with the user's name and licence number, are purged six months
        later. The last manager of a fleet with other active users gets a 409. From then on, the
        user's tokens get 403 `account_deactivated` with the field error `deletionRequested`.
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
  /deletion-requests:
    post:
      operationId: requestDeletionWithCredentials
      summary: Delete the data of a user who cannot sign in, because their account is deactivated
      description: It has the effect of `POST /me/deletion`, and needs no token.
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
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
      required: [userId, purgeAt]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        purgeAt: { $ref: '#/components/schemas/Timestamp' }
