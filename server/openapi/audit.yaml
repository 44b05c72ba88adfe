paths:
  /fleet/audit-export:
    get:
      operationId: exportAuditRecords
      summary: Download duty events, violations or DVIRs as CSV
      description: >-
        Streamed as UTF-8 with a byte order mark. Text that a spreadsheet would evaluate gets a
        leading apostrophe. The range is inclusive and covers at most 366 log days.
      security: [{ bearerAuth: [manager] }]
      parameters:
        - name: dataset
          in: query
          required: true
          example: dutyEvents
          schema: { $ref: '#/components/schemas/AuditDataset' }
        - name: from
          in: query
          required: true
          example: '2026-06-01'
          schema: { $ref: '#/components/schemas/LogDate' }
        - name: to
          in: query
          required: true
          example: '2026-06-10'
          schema: { $ref: '#/components/schemas/LogDate' }
        - name: driverIds
          in: query
          description: Comma-separated. Without it, the export covers every user, former ones included.
          explode: false
          schema:
            { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: One row per record, by driver and then by time
          content: { text/csv: { schema: { type: string, format: binary } } }
components:
  schemas:
    AuditDataset: { type: string, enum: [dutyEvents, violations, dvirs] }
