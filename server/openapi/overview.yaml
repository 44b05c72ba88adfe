paths:
  /fleet/driver-statuses:
    get:
      operationId: listDriverStatuses
      summary: List the live status of the fleet's active drivers, by name
      tags: [Overview, Users]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The statuses
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DriverStatus' } }
  /fleet/today:
    get:
      operationId: getFleetToday
      summary: Read who is driving, and what needs a manager's attention
      tags: [Overview, Users, Vehicles, Defects, Tasks, Sos]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The fleet's day
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetToday' } } }
components:
  schemas:
    HoursClockName: { type: string, enum: [break, drive, window, cycle] }
    DriverStatus:
      type: object
      description: The server's calculation from the records that the driver's phones have sent
      required: [driverId, displayName, status, remaining, limitingClock, unsignedDayCount]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/DutyStatus' }
        remaining: { $ref: '#/components/schemas/RemainingClocks' }
        limitingClock: { $ref: '#/components/schemas/HoursClockName' }
        readyAt:
          type: string
          format: date-time
          description: When a resting driver with no time left may drive again
        unitNo: { type: string, description: The selected vehicle }
        lastContactAt: { $ref: '#/components/schemas/Timestamp' }
        unsignedDayCount: { type: integer }
    RemainingClocks:
      type: object
      description: The seconds left under each limit. No clock is capped by another.
      required: [break, drive, window, cycle]
      properties:
        break: { type: integer, format: int64 }
        drive: { type: integer, format: int64 }
        window: { type: integer, format: int64 }
        cycle: { type: integer, format: int64 }
    FleetToday:
      type: object
      required: [drivers, attentionItems, setup]
      properties:
        drivers: { type: array, items: { $ref: '#/components/schemas/DriverStatus' } }
        attentionItems:
          type: array
          description: Ordered by kind, most urgent first
          items: { $ref: '#/components/schemas/AttentionItem' }
        setup: { $ref: '#/components/schemas/FleetSetup' }
    AttentionKind:
      type: string
      enum:
        [
          sos,
          violation,
          nearLimit,
          unsafeVehicle,
          drivingEdit,
          unsignedLogs,
          overdueTask,
          overdueCoaching,
        ]
    AttentionItem:
      type: object
      required: [kind, recordId, name]
      properties:
        kind: { $ref: '#/components/schemas/AttentionKind' }
        recordId:
          type: string
          format: uuid
          description: The SOS flag, vehicle or task; the driver for the other kinds
        name: { type: string, description: "The driver's name, or the vehicle's unit number" }
        title: { type: string, description: 'overdueTask: the task' }
        occurredAt:
          { type: string, format: date-time, description: 'sos: raised; overdueTask: due' }
        date: { $ref: '#/components/schemas/LogDate' }
        violations: { type: array, items: { $ref: '#/components/schemas/ViolationType' } }
        clock: { $ref: '#/components/schemas/HoursClockName' }
        remainingSeconds: { type: integer, format: int64 }
        count: { type: integer, description: 'unsafeVehicle: open defects; unsignedLogs: days' }
    FleetSetup:
      type: object
      required: [hasVehicles, hasDrivers, hasAssignments]
      properties:
        hasVehicles: { type: boolean }
        hasDrivers: { type: boolean, description: Former drivers count }
        hasAssignments: { type: boolean, description: 'A task, route or training module' }
