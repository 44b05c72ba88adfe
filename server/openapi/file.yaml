paths:
  /files:
    post:
      operationId: uploadFile
      summary: Store a file under an ID that the client chose
      description: >-
        The type is read from the content. JPEG, PNG and WebP images and PDF documents may have
        25 MiB, and MP4 and QuickTime videos 100 MiB. Repeating an upload changes nothing.
      x-allow-deactivated: true
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - name: fileId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
          example: 0197596e-6d80-7000-8000-000000000001
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The stored file
          content: { application/json: { schema: { $ref: '#/components/schemas/StoredFile' } } }
  /files/{fileId}:
    get:
      operationId: downloadFile
      summary: Download a file, or one byte range of it
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - { name: fileId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: Range, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The content
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range of the content
          content: { '*/*': { schema: { type: string, format: binary } } }
components:
  schemas:
    StoredFile:
      type: object
      required: [id, mimeType, sizeBytes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
