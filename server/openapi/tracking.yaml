x-sync-kinds:
  distance: DailyDistance
paths:
  /me/position:
    put:
      operationId: reportPosition
      summary: Replace the caller's latest on-duty position
      description: >-
        This is not a sync item, because a queue of positions would be a track. A report that is
        older than the stored one is ignored.
      tags: [Overview]
      security: [{ bearerAuth: [driver] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PositionReport' }
      responses:
        '204': { description: The position is stored }
components:
  schemas:
    DailyDistance:
      type: object
      description: One phone's running GPS total for a log day. The greatest value holds.
      additionalProperties: false
      required: [date, distanceKm]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        distanceKm: { type: number, format: double, minimum: 0, maximum: 5000 }
    PositionReport:
      type: object
      additionalProperties: false
      required: [lat, lon, occurredAt]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
