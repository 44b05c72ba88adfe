x-sync-kinds:
  routeStart: RouteStart
  stopArrival: StopArrival
paths:
  /me/routes:
    get:
      operationId: listOwnRoutes
      summary: List the caller's unfinished routes with their schedules, then the 20 latest finished ones
      tags: [Routes]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The routes
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Route' } }
  /routes:
    get:
      operationId: listRoutes
      summary: List the fleet's routes without schedules, latest start first
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: done, in: query, schema: { type: boolean } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/RoutePage' } } }
    post:
      operationId: assignRoute
      summary: Assign a route to a driver
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RouteRequest' } } }
      responses:
        '200':
          description: The assigned route
          content: { application/json: { schema: { $ref: '#/components/schemas/Route' } } }
  /routes/{routeId}:
    get:
      operationId: getRoute
      summary: Get a route, with its schedule unless it is done
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: routeId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The route
          content: { application/json: { schema: { $ref: '#/components/schemas/Route' } } }
    delete:
      operationId: cancelRoute
      summary: Cancel an unfinished route
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: routeId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The route is cancelled }
  /routes/{routeId}/replacement:
    post:
      operationId: replaceRoute
      summary: Cancel a route that is not started, and assign another in the same transaction
      description: >-
        The replacement has a new ID, so arrivals that an offline phone recorded for the old stops
        cannot apply to the new ones. A started route gets 409 `route_started`.
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: routeId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteRequest' }
            example:
              driverId: 0198c0de-0000-7000-8000-000000000001
              name: Load 4471
              startsAt: '2026-06-10T14:00:00Z'
              stops: [{ name: Amarillo DC, lat: 35.2, lon: -101.8, dwellMinutes: 30 }]
      responses:
        '200':
          description: The replacement
          content: { application/json: { schema: { $ref: '#/components/schemas/Route' } } }
  /route-previews:
    post:
      operationId: previewRoute
      summary: Calculate the schedule that a route would have, without storing it
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RouteRequest' } } }
      responses:
        '200':
          description: The schedule
          content: { application/json: { schema: { $ref: '#/components/schemas/RouteSchedule' } } }
  /route-orders:
    post:
      operationId: shortenStopOrder
      summary: Find a shorter order. The first stop stays first, and a round trip keeps its last stop
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StopOrderRequest' } } }
      responses:
        '200':
          description: An order that is never longer than the given one
          content: { application/json: { schema: { $ref: '#/components/schemas/StopOrder' } } }
  /saved-stops:
    get:
      operationId: listSavedStops
      summary: List the fleet's saved stops by name
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The saved stops
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SavedStop' } }
    post:
      operationId: createSavedStop
      summary: Save a stop for later routes
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StopRequest' } } }
      responses:
        '200':
          description: The saved stop
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedStop' } } }
  /saved-stops/{savedStopId}:
    delete:
      operationId: deleteSavedStop
      summary: Delete a saved stop. Routes keep their own copies
      tags: [Routes]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - name: savedStopId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: The saved stop is deleted }
components:
  schemas:
    RouteStatus: { type: string, enum: [assigned, active, done] }
    Route:
      type: object
      required: [id, driverId, driverName, name, date, startsAt, status, stops, distanceKm]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        name: { type: string }
        date: { $ref: '#/components/schemas/LogDate' }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        status: { $ref: '#/components/schemas/RouteStatus' }
        stops: { type: array, items: { $ref: '#/components/schemas/RouteStop' } }
        distanceKm:
          type: number
          format: double
          description: The estimated road distance from the first stop to the last
        schedule: { $ref: '#/components/schemas/RouteSchedule' }
    RouteStop:
      type: object
      required: [sequence, name, lat, lon, dwellMinutes]
      properties:
        sequence: { type: integer, description: The first stop is 1 }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        dwellMinutes: { type: integer }
        arrivedAt: { $ref: '#/components/schemas/Timestamp' }
    RoutePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Route' } }
        nextCursor: { type: string }
    RouteSchedule:
      type: object
      description: From `departsAt`, the driver is Driving at every time outside an entry.
      required: [calculatedAt, departsAt, hasOrigin, roadFactor, speedKmh, entries]
      properties:
        calculatedAt: { $ref: '#/components/schemas/Timestamp' }
        departsAt: { $ref: '#/components/schemas/Timestamp' }
        hasOrigin:
          type: boolean
          description: False when the driver's position is unknown, so the schedule starts at the first stop
        roadFactor: { type: number, format: double }
        speedKmh: { type: number, format: double }
        entries: { type: array, items: { $ref: '#/components/schemas/ScheduleEntry' } }
    ScheduleEntryKind: { type: string, enum: [stop, break, rest, restart] }
    ScheduleEntry:
      type: object
      required: [kind, sequence, start, end, distanceKm]
      properties:
        kind: { $ref: '#/components/schemas/ScheduleEntryKind' }
        sequence:
          { type: integer, description: 'The stop, or the stop that the driver is heading to' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        distanceKm:
          type: number
          format: double
          description: The road distance from the previous stop, or from the driver's position
    StopRequest:
      type: object
      additionalProperties: false
      required: [name, lat, lon, dwellMinutes]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        dwellMinutes: { type: integer, minimum: 0, maximum: 720 }
    StopRequests:
      type: array
      minItems: 1
      maxItems: 25
      items: { $ref: '#/components/schemas/StopRequest' }
    RouteRequest:
      type: object
      additionalProperties: false
      required: [driverId, name, startsAt, stops]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        stops: { $ref: '#/components/schemas/StopRequests' }
    StopOrderRequest:
      type: object
      additionalProperties: false
      required: [stops]
      properties:
        stops: { $ref: '#/components/schemas/StopRequests' }
    StopOrder:
      type: object
      required: [stops, savedKm]
      properties:
        stops: { $ref: '#/components/schemas/StopRequests' }
        savedKm: { type: number, format: double }
    SavedStop:
      type: object
      required: [id, name, lat, lon, dwellMinutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        dwellMinutes: { type: integer }
    RouteStart:
      type: object
      additionalProperties: false
      required: [routeId]
      properties:
        routeId: { $ref: '#/components/schemas/Id' }
    StopArrival:
      type: object
      description: The latest item of a stop holds. One with `arrived` false undoes the arrival.
      additionalProperties: false
      required: [routeId, sequence, arrived]
      properties:
        routeId: { $ref: '#/components/schemas/Id' }
        sequence: { type: integer, minimum: 1, maximum: 25 }
        arrived: { type: boolean }
