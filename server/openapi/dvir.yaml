x-sync-kinds:
  dvir: DvirReport
paths:
  /dvirs:
    get:
      operationId: listDvirs
      summary: List inspection reports, newest first. A driver gets their own.
      tags: [Inspections]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: vehicleId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of reports
          content: { application/json: { schema: { $ref: '#/components/schemas/DvirPage' } } }
  /dvirs/{dvirId}:
    get:
      operationId: getDvir
      summary: Read an inspection report
      tags: [Inspections]
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: dvirId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The report
          content: { application/json: { schema: { $ref: '#/components/schemas/Dvir' } } }
  /defects:
    get:
      operationId: listDefects
      summary: List the fleet's open or resolved defects, newest first
      tags: [Defects]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: resolved, in: query, required: true, example: false, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of defects
          content: { application/json: { schema: { $ref: '#/components/schemas/DefectPage' } } }
  /defects/{defectId}/resolution:
    post:
      operationId: resolveDefect
      summary: Certify that a defect is repaired, or needs no repair
      description: A second resolution of the same defect gives 409 `defect_resolved`.
      tags: [Defects, Inspections, Vehicles, Overview]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: defectId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DefectResolutionRequest' }
            example: { outcome: repaired }
      responses:
        '204': { description: The defect is resolved }
  /fleet/condition:
    get:
      operationId: getFleetCondition
      summary: Read what a phone needs to inspect any vehicle of the fleet offline
      tags: [Defects]
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '200':
          description: The fleet's condition
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetCondition' } } }
components:
  schemas:
    DvirType: { type: string, enum: [pre, post] }
    DvirItemCode:
      type: string
      enum:
        [
          brakes,
          tyres,
          lights,
          coupling,
          mirrors,
          horn,
          wipers,
          fluids,
          parkingBrake,
          steering,
          wheels,
          emergencyEquipment,
        ]
    DefectOutcome: { type: string, enum: [repaired, noRepairNeeded] }
    DefectReport:
      type: object
      additionalProperties: false
      required: [id, note, unsafe, photoFileIds]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/Note' }
        unsafe: { type: boolean }
        photoFileIds:
          {
            type: array,
            maxItems: 3,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Id' },
          }
    DvirItem:
      type: object
      description: An item has a defect if and only if it has not passed.
      additionalProperties: false
      required: [code, passed]
      properties:
        code: { $ref: '#/components/schemas/DvirItemCode' }
        passed: { type: boolean }
        defect: { $ref: '#/components/schemas/DefectReport' }
    DvirReport:
      type: object
      description: A signed report with one item per code. The sync item's `occurredAt` is the time of signing.
      additionalProperties: false
      required: [vehicleId, type, odometerKm, items, signatureFileId, acknowledgedDefectIds]
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/DvirType' }
        odometerKm: { type: integer, minimum: 0, maximum: 3000000 }
        items:
          {
            type: array,
            minItems: 12,
            maxItems: 12,
            items: { $ref: '#/components/schemas/DvirItem' },
          }
        signatureFileId: { $ref: '#/components/schemas/Id' }
        acknowledgedDefectIds:
          type: array
          description: The earlier defects that the driver reviewed before a pre-trip inspection
          maxItems: 1000
          items: { $ref: '#/components/schemas/Id' }
        openDefectIds:
          type: array
          description: >-
            The acknowledged defects that the phone showed as open. A later pre-trip inspection shows
            their resolutions, even those that precede this report.
          maxItems: 1000
          items: { $ref: '#/components/schemas/Id' }
    Dvir:
      type: object
      description: A stored report. Every item without a defect has passed.
      required:
        [
          id,
          driverId,
          driverName,
          vehicleId,
          unitNo,
          type,
          odometerKm,
          unsafe,
          signatureFileId,
          signedAt,
          acknowledgedDefectIds,
          defects,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        vehicleId: { $ref: '#/components/schemas/Id' }
        unitNo: { type: string }
        type: { $ref: '#/components/schemas/DvirType' }
        odometerKm: { type: integer }
        unsafe: { type: boolean }
        signatureFileId: { $ref: '#/components/schemas/Id' }
        signedAt: { $ref: '#/components/schemas/Timestamp' }
        acknowledgedDefectIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        defects: { type: array, items: { $ref: '#/components/schemas/Defect' } }
    DvirPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Dvir' } }
        nextCursor: { type: string }
    Defect:
      type: object
      required: [id, vehicleId, unitNo, code, note, unsafe, photoFileIds, reportedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        dvirId: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        unitNo: { type: string }
        code: { $ref: '#/components/schemas/DvirItemCode' }
        note: { type: string }
        unsafe: { type: boolean }
        photoFileIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        reportedAt: { $ref: '#/components/schemas/Timestamp' }
        reporterName: { type: string, description: Absent once the driver's records are purged }
        resolution: { $ref: '#/components/schemas/DefectResolution' }
    DefectResolution:
      type: object
      required: [outcome, resolvedAt]
      properties:
        outcome: { $ref: '#/components/schemas/DefectOutcome' }
        note: { type: string }
        resolvedAt: { $ref: '#/components/schemas/Timestamp' }
        resolverName: { type: string }
    DefectResolutionRequest:
      type: object
      description: The outcome `noRepairNeeded` requires a note.
      additionalProperties: false
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/DefectOutcome' }
        note: { $ref: '#/components/schemas/Note' }
    DefectPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Defect' } }
        nextCursor: { type: string }
    OdometerReading:
      type: object
      required: [vehicleId, odometerKm, signedAt]
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
        odometerKm: { type: integer }
        signedAt: { $ref: '#/components/schemas/Timestamp' }
    FleetCondition:
      type: object
      required: [defects, odometerReadings, ownResolutions]
      properties:
        defects:
          type: array
          description: >-
            Open defects, and resolved ones that no pre-trip report has acknowledged since. A driver
            gets another user's defect without `dvirId`, `reporterName` or photos.
          items: { $ref: '#/components/schemas/Defect' }
        odometerReadings:
          type: array
          description: The reading of each vehicle's latest report
          items: { $ref: '#/components/schemas/OdometerReading' }
        ownResolutions:
          type: object
          description: >-
            The resolutions of the caller's latest 500 resolved defects, by defect ID. A phone treats
            any other defect that it holds as open.
          additionalProperties: { $ref: '#/components/schemas/DefectResolution' }
