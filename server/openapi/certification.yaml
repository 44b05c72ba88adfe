x-sync-kinds:
  certification: Certification
  logDayDetails: LogDayDetails
  dutyNote: DutyNote
paths:
  /drivers/{driverId}/log:
    get:
      operationId: getDriverLog
      summary: Read the records that make up a driver's log for a range of at most 366 days
      tags: [Logbook]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - name: from
          in: query
          required: true
          example: '2026-06-01'
          schema: { $ref: '#/components/schemas/LogDate' }
        - name: to
          in: query
          required: true
          example: '2026-06-08'
          schema: { $ref: '#/components/schemas/LogDate' }
      responses:
        '200':
          description: The records, with the earlier ones that are still in force on `from`
          content: { application/json: { schema: { $ref: '#/components/schemas/DriverLog' } } }
components:
  schemas:
    DriverLog:
      type: object
      required: [driver, items]
      properties:
        driver: { $ref: '#/components/schemas/User' }
        items: { type: array, items: { $ref: '#/components/schemas/SyncItem' } }
    Certification:
      type: object
      description: >-
        A signed log day. It holds while `eventIds` contains every record of the day: the status
        change in force at its start, the status changes and edits in it, and the `dutyNote` and
        `logDayDetails` items with its date.
      additionalProperties: false
      required: [date, eventIds, signatureFileId]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        eventIds: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Id' } }
        signatureFileId: { $ref: '#/components/schemas/Id' }
    LogDayDetails:
      type: object
      description: >-
        The fields of 49 CFR 395.8(d). The latest record of a date holds, and carries over to later
        days that have none, except for `distanceKm`, which replaces that date's GPS distance.
      additionalProperties: false
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        truck: { $ref: '#/components/schemas/Name' }
        trailer: { $ref: '#/components/schemas/Name' }
        coDriver: { $ref: '#/components/schemas/Name' }
        shippingDocument: { $ref: '#/components/schemas/Name' }
        distanceKm: { type: number, format: double, minimum: 0, maximum: 5000 }
    DutyNote:
      type: object
      description: Replaces the location and the note that a duty event shows on one log day.
      additionalProperties: false
      required: [date, eventId]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        eventId: { $ref: '#/components/schemas/Id' }
        locationName: { $ref: '#/components/schemas/Name' }
        note: { $ref: '#/components/schemas/Note' }
        editReason: { $ref: '#/components/schemas/Note' }
