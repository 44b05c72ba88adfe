x-sync-kinds:
  dutyEvent: DutyEvent
  vehicleSelection: VehicleSelection
  priorHours: PriorHours
paths:
  /drivers/{driverId}/violations:
    get:
      operationId: listViolationDays
      summary: List the log days in a range that have violations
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
          description: The log days, oldest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ViolationDay' } }
components:
  schemas:
    DutyStatus: { type: string, enum: ['OFF', SB, D, 'ON'] }
    DutyOrigin: { type: string, enum: [driver, auto, edit] }
    SpecialCategory: { type: string, enum: [personalConveyance, yardMove] }
    ViolationType: { type: string, enum: [drive11, window14, break30, cycle] }
    DutyEvent:
      type: object
      description: >-
        A status change, which lasts until the next one, or an edit, which has an `end` and an
        `editReason` and overlays that range.
      additionalProperties: false
      required: [status, start, origin]
      properties:
        status: { $ref: '#/components/schemas/DutyStatus' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        origin: { $ref: '#/components/schemas/DutyOrigin' }
        specialCategory: { $ref: '#/components/schemas/SpecialCategory' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        locationName: { $ref: '#/components/schemas/Name' }
        note: { $ref: '#/components/schemas/Note' }
        editReason: { $ref: '#/components/schemas/Note' }
    VehicleSelection:
      type: object
      description: The latest selection holds. One without `vehicleId` leaves the vehicle.
      additionalProperties: false
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
    PriorHours:
      type: object
      description: On-duty totals for the days before joining. The latest record holds.
      additionalProperties: false
      required: [days]
      properties:
        days: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/PriorDay' } }
    PriorDay:
      type: object
      additionalProperties: false
      required: [date, onDutyMinutes]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        onDutyMinutes: { type: integer, minimum: 0, maximum: 1500 }
    ViolationDay:
      type: object
      required: [date, violations]
      properties:
        date: { $ref: '#/components/schemas/LogDate' }
        violations: { type: array, items: { $ref: '#/components/schemas/ViolationType' } }
