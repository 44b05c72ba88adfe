x-sync-kinds:
  safetyAcknowledgement: SafetyAcknowledgement
  safetyComment: SafetyComment
  coachingCompletion: CoachingCompletion
paths:
  /drivers/{driverId}/safety:
    get:
      operationId: getSafetySummary
      summary: Get a driver's score, recent events and coaching
      tags: [Safety, Training]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetySummary' }
  /safety-scores:
    get:
      operationId: listSafetyScores
      summary: List the active drivers, lowest score first
      tags: [Safety, Users]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The scores
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DriverSafetyScore' } }
  /safety-events:
    get:
      operationId: listSafetyEvents
      summary: List the fleet's safety events, voided ones included
      tags: [Safety]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetyEventPage' }
    post:
      operationId: createSafetyEvent
      summary: Log a safety event
      tags: [Safety, Rewards, Overview]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SafetyEventRequest' }
      responses:
        '200':
          description: The saved event
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetyEvent' }
  /safety-events/{safetyEventId}:
    get:
      operationId: getSafetyEvent
      summary: Get a safety event
      tags: [Safety]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - {
            name: safetyEventId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '200':
          description: The event
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetyEvent' }
  /safety-events/{safetyEventId}/void:
    post:
      operationId: voidSafetyEvent
      summary: Void an event that was entered by mistake
      tags: [Safety, Rewards, Overview]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - {
            name: safetyEventId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '204': { description: The event no longer counts }
  /safety-events/{safetyEventId}/media:
    put:
      operationId: setSafetyEventMedia
      summary: Attach or replace the clip or photo of an event
      tags: [Safety]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - {
            name: safetyEventId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SafetyMedia' }
            example: { fileId: 6f1d7b0e-5a43-4c0b-9d57-2f4a8e3c1b90, kind: image }
      responses:
        '204': { description: The file is attached }
  /coaching-tasks:
    get:
      operationId: listCoachingTasks
      summary: List the fleet's coaching tasks
      tags: [Safety, Training]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachingTaskPage' }
    post:
      operationId: createCoachingTask
      summary: Assign coaching, and its training module if it has one
      tags: [Safety, Training]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachingTaskRequest' }
      responses:
        '200':
          description: The saved task
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachingTask' }
  /coaching-tasks/{coachingTaskId}:
    delete:
      operationId: deleteCoachingTask
      summary: Withdraw an open coaching task
      tags: [Safety]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - {
            name: coachingTaskId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '204': { description: The task is deleted }
components:
  schemas:
    SafetyEventType:
      type: string
      enum: [harshBrake, harshAccel, harshTurn, speeding, phoneUse, rollingStop, collision]
    SafetyMediaKind: { type: string, enum: [image, video] }
    SafetyScore:
      type: integer
      minimum: 0
      maximum: 100
      description: Absent when the 14 log days have less than 100 km of driving
    SafetyMedia:
      type: object
      additionalProperties: false
      required: [fileId, kind]
      properties:
        fileId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/SafetyMediaKind' }
    SafetyEvent:
      type: object
      required: [id, driverId, driverName, type, severity, occurredAt, dropOutDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        type: { $ref: '#/components/schemas/SafetyEventType' }
        severity: { type: integer }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        locationName: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        media: { $ref: '#/components/schemas/SafetyMedia' }
        acknowledgedAt: { $ref: '#/components/schemas/Timestamp' }
        driverComment: { type: string }
        commentedAt: { $ref: '#/components/schemas/Timestamp' }
        voidedAt: { $ref: '#/components/schemas/Timestamp' }
        dropOutDate: { $ref: '#/components/schemas/LogDate' }
        scoreCost:
          {
            type: integer,
            description: What the event takes off the current score. Absent when it takes nothing.,
          }
    SafetyEventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SafetyEvent' } }
        nextCursor: { type: string }
    SafetyEventRequest:
      type: object
      description: Repeating a request with the same `id` stores nothing new.
      additionalProperties: false
      required: [id, driverId, type, severity, occurredAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/SafetyEventType' }
        severity: { type: integer, minimum: 1, maximum: 3 }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        locationName: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        media: { $ref: '#/components/schemas/SafetyMedia' }
    DailySafetyScore:
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        score: { $ref: '#/components/schemas/SafetyScore' }
    SafetySummary:
      type: object
      description: The last 14 log days, with any older event that is unacknowledged and any open coaching task. `recoveryDate` is when the last counted event drops out.
      required: [distanceKm, eventCount, history, events, coachingTasks]
      properties:
        score: { $ref: '#/components/schemas/SafetyScore' }
        distanceKm: { type: number, format: double }
        eventCount: { type: integer }
        recoveryDate: { $ref: '#/components/schemas/LogDate' }
        history: { type: array, items: { $ref: '#/components/schemas/DailySafetyScore' } }
        events: { type: array, items: { $ref: '#/components/schemas/SafetyEvent' } }
        coachingTasks: { type: array, items: { $ref: '#/components/schemas/CoachingTask' } }
    DriverSafetyScore:
      type: object
      required: [driverId, driverName, distanceKm, eventCount]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        score: { $ref: '#/components/schemas/SafetyScore' }
        distanceKm: { type: number, format: double }
        eventCount: { type: integer }
    CoachingModule:
      type: object
      required: [id, title, isViewed]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        isViewed: { type: boolean }
    CoachingTask:
      type: object
      required: [id, driverId, driverName, note, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        coachName: { type: string }
        note: { type: string }
        dueDate: { $ref: '#/components/schemas/LogDate' }
        event: { $ref: '#/components/schemas/SafetyEvent' }
        module: { $ref: '#/components/schemas/CoachingModule' }
        completedAt: { $ref: '#/components/schemas/Timestamp' }
    CoachingTaskPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CoachingTask' } }
        nextCursor: { type: string }
    CoachingTaskRequest:
      type: object
      description: Repeating a request with the same `id` stores nothing new.
      additionalProperties: false
      required: [id, driverId, note, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/Note' }
        dueDate: { $ref: '#/components/schemas/LogDate' }
        eventId: { $ref: '#/components/schemas/Id' }
        moduleId: { $ref: '#/components/schemas/Id' }
    SafetyAcknowledgement:
      type: object
      additionalProperties: false
      required: [eventId]
      properties:
        eventId: { $ref: '#/components/schemas/Id' }
    SafetyComment:
      type: object
      description: The latest comment on an event holds.
      additionalProperties: false
      required: [eventId, text]
      properties:
        eventId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/Note' }
    CoachingCompletion:
      type: object
      additionalProperties: false
      required: [coachingTaskId]
      properties:
        coachingTaskId: { $ref: '#/components/schemas/Id' }
