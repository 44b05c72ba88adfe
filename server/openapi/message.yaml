x-sync-kinds:
  message: MessagePayload
paths:
  /conversations:
    get:
      operationId: listConversations
      summary: List the fleet's conversations, the most recent first
      tags: [Messages, Users]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: One for each active driver, and for each other user with messages
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
  /conversations/{driverId}:
    get:
      operationId: getConversation
      summary: Get a driver's conversation
      tags: [Messages]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
  /conversations/{driverId}/messages:
    get:
      operationId: listMessages
      summary: List a conversation's messages, newest first
      tags: [Messages]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
  /conversations/{driverId}/read:
    post:
      operationId: markConversationRead
      summary: Mark the other side's messages as read, up to and including one
      tags: [Messages, Notifications]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadReceiptRequest' }
            example: { messageId: 0197594c-0000-7000-8000-000000000000 }
      responses:
        '204': { description: The messages are marked }
components:
  schemas:
    MessageText: { type: string, minLength: 1, maxLength: 2000, pattern: '^\s*[^\s\x00][^\x00]*$' }
    MessagePayload:
      type: object
      description: Needs `text`, `photoId` or both. `driverId` names the conversation.
      additionalProperties: false
      required: [driverId]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/MessageText' }
        photoId: { $ref: '#/components/schemas/Id' }
    Message:
      type: object
      description: '`occurredAt` is when it was written, and `createdAt` is when the server received it'
      required: [id, driverId, isFromDriver, text, occurredAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        senderName: { type: string }
        isFromDriver: { type: boolean }
        text: { type: string }
        photoId: { $ref: '#/components/schemas/Id' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    Conversation:
      type: object
      required: [driverId, driverName, isActiveDriver, dutyStatus, unreadCount]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        isActiveDriver: { type: boolean }
        dutyStatus: { $ref: '#/components/schemas/DutyStatus' }
        unreadCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
    ReadReceiptRequest:
      type: object
      additionalProperties: false
      required: [messageId]
      properties:
        messageId: { $ref: '#/components/schemas/Id' }
    ReadReceipt:
      type: object
      required: [driverId, messageId, readAt]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
