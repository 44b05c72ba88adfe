paths:
  /rewards:
    get:
      operationId: getRewards
      summary: Get the caller's scorecard, badges and leaderboard
      tags: [Rewards]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The rewards of the current week
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rewards' }
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Get the fleet's top 50 drivers of the current week
      tags: [Rewards]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The entries, highest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
  /recap:
    get:
      operationId: getRecap
      summary: Get the caller's results for the current log day
      tags: [Rewards]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The recap
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recap' }
  /kudos:
    get:
      operationId: listKudos
      summary: List the caller's kudos or, for a manager, the fleet's
      tags: [Rewards]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KudosPage' }
    post:
      operationId: sendKudos
      summary: Send kudos to a driver
      tags: [Rewards]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KudosRequest' }
      responses:
        '200':
          description: The saved kudos
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Kudos' }
components:
  schemas:
    BadgeCode: { type: string, enum: [firstDvir, streak7, modules5, streak30, distance10000] }
    PointSource: { type: string, enum: [safeDay, task, module, kudos] }
    SafeDayStatus:
      type: string
      description: A `pending` day has driving and no event, but does not count yet
      enum: [safe, pending, hadEvent, noDriving]
    Badge:
      type: object
      required: [code, progress, target]
      properties:
        code: { $ref: '#/components/schemas/BadgeCode' }
        progress: { type: integer }
        target: { type: integer }
        awardedAt: { $ref: '#/components/schemas/Timestamp' }
    PointsLine:
      type: object
      required: [source, count, pointsEach, points]
      properties:
        source: { $ref: '#/components/schemas/PointSource' }
        count: { type: integer }
        pointsEach: { type: integer }
        points: { type: integer }
    LeaderboardEntry:
      type: object
      required: [driverId, driverName, rank, points]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        rank: { type: integer }
        points: { type: integer }
    Rewards:
      type: object
      required: [weekStartDate, pointsLines, streak, badges, leaderboard, ownEntry]
      properties:
        weekStartDate: { $ref: '#/components/schemas/LogDate' }
        pointsLines: { type: array, items: { $ref: '#/components/schemas/PointsLine' } }
        streak: { type: integer }
        safetyScore: { $ref: '#/components/schemas/SafetyScore' }
        badges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        leaderboard: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        ownEntry: { $ref: '#/components/schemas/LeaderboardEntry' }
    Recap:
      type: object
      required: [date, distanceKm, eventCount, taskCount, points, streak, safeDayStatus, newBadges]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        distanceKm: { type: number, format: double }
        eventCount: { type: integer }
        taskCount: { type: integer }
        points: { type: integer }
        streak: { type: integer }
        safeDayStatus: { $ref: '#/components/schemas/SafeDayStatus' }
        newBadges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
    Kudos:
      type: object
      required: [id, driverId, driverName, text, points, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        senderName: { type: string }
        text: { type: string }
        points: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    KudosPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Kudos' } }
        nextCursor: { type: string }
    KudosRequest:
      type: object
      description: Repeating a request with the same `id` stores nothing new.
      additionalProperties: false
      required: [id, driverId, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        text: { type: string, minLength: 1, maxLength: 200, pattern: '^\s*[^\s\x00][^\x00]*$' }
