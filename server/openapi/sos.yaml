x-sync-kinds:
  sosFlag: SosFlagPayload
  sosCancellation: SosCancellation
paths:
  /sos-flags:
    get:
      operationId: listSosFlags
      summary: List the fleet's SOS flags, or a driver's own, newest first
      tags: [Sos]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SosFlagPage' }
  /open-sos-flags:
    get:
      operationId: listOpenSosFlags
      summary: List the flags that are neither acknowledged nor cancelled, oldest first
      tags: [Sos]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The flags
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SosFlag' } }
  /sos-flags/{sosId}/acknowledgement:
    post:
      operationId: acknowledgeSosFlag
      summary: Acknowledge a flag. The first acknowledgement holds.
      tags: [Sos, Notifications, Overview]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: sosId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The flag
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SosFlag' }
components:
  schemas:
    SosStatus:
      type: string
      description: A flag that is still pending exists only in the phone's outbox
      enum: [sent, cancelled, acknowledged]
    SosFlagPayload:
      type: object
      additionalProperties: false
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        locationName: { $ref: '#/components/schemas/Name' }
    SosCancellation:
      type: object
      description: Must occur within 10 seconds of the flag, however late it is uploaded
      additionalProperties: false
      required: [sosId]
      properties:
        sosId: { $ref: '#/components/schemas/Id' }
    SosFlag:
      type: object
      required: [id, driverId, driverName, status, occurredAt, receivedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        unitNo: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        locationName: { type: string }
        status: { $ref: '#/components/schemas/SosStatus' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        acknowledgedBy: { $ref: '#/components/schemas/Id' }
        acknowledgedByName: { type: string }
        acknowledgedAt: { $ref: '#/components/schemas/Timestamp' }
    SosFlagPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SosFlag' } }
        nextCursor: { type: string }
