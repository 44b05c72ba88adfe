paths:
  /documents:
    get:
      operationId: listDocuments
      summary: List the fleet's documents, newest first
      tags: [Documents]
      security: [{ bearerAuth: [manager] }]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: A page of documents
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } } }
    post:
      operationId: createDocument
      summary: Share an uploaded PDF or image with the fleet or one driver
      description: The fleet may share 200 documents with everyone, and 200 more with each driver.
      tags: [Documents]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentRequest' } } }
      responses:
        '200':
          description: The saved document
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetDocument' } } }
  /documents/{documentId}:
    delete:
      operationId: deleteDocument
      summary: Stop sharing a document, and delete its file
      tags: [Documents]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - {
            name: documentId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '204': { description: The document is deleted }
  /me/documents:
    get:
      operationId: listAssignedDocuments
      summary: List every document that is shared with the caller, newest first
      tags: [Documents]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The documents
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FleetDocument' } }
components:
  schemas:
    FleetDocument:
      type: object
      required: [id, title, fileId, mimeType, sizeBytes, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        fileId: { $ref: '#/components/schemas/Id' }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    DocumentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FleetDocument' } }
        nextCursor: { type: string }
    DocumentRequest:
      type: object
      description: Without `driverId`, every driver of the fleet gets the document
      additionalProperties: false
      required: [title, fileId]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        fileId: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
