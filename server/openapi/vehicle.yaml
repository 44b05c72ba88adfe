paths:
  /vehicles:
    get:
      operationId: listVehicles
      summary: List the fleet's vehicles, retired ones included
      tags: [Vehicles]
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '200':
          description: The vehicles
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
    post:
      operationId: createVehicle
      summary: Add a vehicle
      tags: [Vehicles]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleRequest' } } }
      responses:
        '200':
          description: The saved vehicle
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
  /vehicles/{vehicleId}:
    put:
      operationId: updateVehicle
      summary: Edit, retire or restore a vehicle
      tags: [Vehicles]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: vehicleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleRequest' }
            example: { unitNo: '214', plate: 'OK 4TR-881', retired: false }
      responses:
        '200':
          description: The saved vehicle
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
components:
  schemas:
    Vehicle:
      type: object
      required: [id, unitNo, plate, outOfService, retired]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        unitNo: { type: string }
        plate: { type: string }
        outOfService: { type: boolean }
        retired: { type: boolean }
    VehicleLabel: { type: string, minLength: 1, maxLength: 20, pattern: '^\s*[^\s\x00][^\x00]*$' }
    VehicleRequest:
      type: object
      additionalProperties: false
      required: [unitNo, plate, retired]
      properties:
        unitNo: { $ref: '#/components/schemas/VehicleLabel' }
        plate: { $ref: '#/components/schemas/VehicleLabel' }
        retired: { type: boolean }
