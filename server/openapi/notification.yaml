paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's inbox, newest first
      tags: [Notifications]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InboxPage' }
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      summary: Mark one inbox entry as read
      tags: [Notifications]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - {
            name: notificationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '204': { description: The entry is marked }
  /inbox/read:
    post:
      operationId: markInboxRead
      summary: Mark every inbox entry as read
      tags: [Notifications]
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '204': { description: The entries are marked }
  /unread-counts:
    get:
      operationId: getUnreadCounts
      summary: Count the caller's unread messages and inbox entries
      tags: [Messages, Notifications]
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
  /missed-pushes:
    get:
      operationId: listMissedPushes
      summary: List the pushes of the unread entries that are newer than `since`
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - {
            name: since,
            in: query,
            required: true,
            example: '2026-06-01T00:00:00Z',
            schema: { $ref: '#/components/schemas/Timestamp' },
          }
      responses:
        '200':
          description: At most the latest 10, oldest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PushMessage' } }
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Get the caller's notification choices
      tags: [NotificationPreferences]
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '200':
          description: The choices
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
    put:
      operationId: updateNotificationPreferences
      summary: Replace the caller's notification choices
      tags: [NotificationPreferences]
      security: [{ bearerAuth: [driver, manager] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '200':
          description: The saved choices
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
components:
  schemas:
    NotificationCategory: { type: string, enum: [message, sos, work, safety, reward, fleet] }
    OptionalNotificationCategory: { type: string, enum: [message, work, safety, reward, fleet] }
    InboxEntry:
      type: object
      required: [id, category, title, body, screen, params, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        screen: { type: string, description: A route name of the app }
        params: { type: object, additionalProperties: { type: string } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
    InboxPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InboxEntry' } }
        nextCursor: { type: string }
    UnreadCounts:
      type: object
      required: [messageCount, notificationCount]
      properties:
        messageCount: { type: integer }
        notificationCount: { type: integer }
    NotificationPreferences:
      type: object
      description: A muted category reaches the inbox without a push. SOS cannot be muted.
      additionalProperties: false
      required: [mutedCategories]
      properties:
        mutedCategories:
          {
            type: array,
            maxItems: 5,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/OptionalNotificationCategory' },
          }
    PushData:
      type: object
      required: [notificationId, category, screen, params, createdAt]
      properties:
        notificationId: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        screen: { type: string }
        params: { type: object, additionalProperties: { type: string } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PushMessage:
      type: object
      required: [title, body, data]
      properties:
        title: { type: string }
        body: { type: string }
        data: { $ref: '#/components/schemas/PushData' }
