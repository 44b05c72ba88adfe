x-sync-kinds:
  taskProgress: TaskProgress
  taskCompletion: TaskCompletion
paths:
  /forms:
    get:
      operationId: listForms
      summary: List the fleet's forms by name
      tags: [Forms]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The forms
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Form' } }
    post:
      operationId: createForm
      summary: Add a form
      tags: [Forms]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormRequest' } } }
      responses:
        '200':
          description: The saved form
          content: { application/json: { schema: { $ref: '#/components/schemas/Form' } } }
  /forms/{formId}:
    put:
      operationId: updateForm
      summary: Replace a form. Assigned tasks keep their copy.
      tags: [Forms]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: formId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FormRequest' }
            example:
              {
                name: Delivery,
                tiles: [{ id: seal, kind: scan, label: Scan the seal, required: true }],
              }
      responses:
        '200':
          description: The saved form
          content: { application/json: { schema: { $ref: '#/components/schemas/Form' } } }
    delete:
      operationId: deleteForm
      summary: Delete a form. Assigned tasks keep their copy.
      tags: [Forms]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: formId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The form is deleted }
  /tasks:
    get:
      operationId: listTasks
      summary: List the fleet's open or completed tasks, newest first
      tags: [Tasks]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: completed, in: query, required: true, example: false, schema: { type: boolean } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of tasks
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
    post:
      operationId: assignTask
      summary: Give each driver a task with a copy of a form
      tags: [Tasks, Overview]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/TaskAssignmentRequest' } } }
      responses:
        '200':
          description: The new tasks
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Task' } }
  /tasks/{taskId}:
    get:
      operationId: getTask
      summary: Read a task and its answers
      tags: [Tasks]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: taskId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The task
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
    delete:
      operationId: cancelTask
      summary: Cancel an open task
      description: A completed task gives 409 `task_completed`. Answers that a phone sends later are still stored.
      tags: [Tasks, Overview]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: taskId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The task is cancelled }
  /me/tasks:
    get:
      operationId: listOwnTasks
      summary: List the caller's open tasks, and their latest 50 completed ones
      tags: [Tasks]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The tasks
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Task' } }
components:
  schemas:
    FormTileKind: { type: string, enum: [text, number, photo, signature, scan, check] }
    FormTileKey: { type: string, pattern: '^[\w-]{1,40}$' }
    FormTile:
      type: object
      additionalProperties: false
      required: [id, kind, label, required]
      properties:
        id: { $ref: '#/components/schemas/FormTileKey' }
        kind: { $ref: '#/components/schemas/FormTileKind' }
        label: { $ref: '#/components/schemas/Name' }
        required: { type: boolean }
    FormRequest:
      type: object
      additionalProperties: false
      required: [name, tiles]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        tiles:
          {
            type: array,
            minItems: 1,
            maxItems: 30,
            items: { $ref: '#/components/schemas/FormTile' },
          }
    Form:
      type: object
      required: [id, name, tiles]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        tiles: { type: array, items: { $ref: '#/components/schemas/FormTile' } }
    TaskAssignmentRequest:
      type: object
      additionalProperties: false
      required: [formId, title, driverIds]
      properties:
        requestId:
          type: string
          format: uuid
          description: A client UUID. A repeated request with the same values creates no second task.
        formId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Name' }
        driverIds:
          {
            type: array,
            minItems: 1,
            maxItems: 2000,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Id' },
          }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
    TaskStatus: { type: string, enum: [open, inProgress, done] }
    TaskAnswer:
      type: object
      description: >-
        Exactly one value, by the tile's kind: `text` (text, scan), `number`, `fileIds` (up to three
        photos, or one signature) or `checked`.
      additionalProperties: false
      required: [tileId]
      properties:
        tileId: { $ref: '#/components/schemas/FormTileKey' }
        text: { $ref: '#/components/schemas/Note' }
        number: { type: number, format: double, minimum: -1000000000, maximum: 1000000000 }
        fileIds:
          {
            type: array,
            minItems: 1,
            maxItems: 3,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Id' },
          }
        checked: { type: boolean }
    TaskProgress:
      type: object
      additionalProperties: false
      required: [taskId, completedTileCount]
      properties:
        taskId: { $ref: '#/components/schemas/Id' }
        completedTileCount: { type: integer, minimum: 1, maximum: 30 }
    TaskCompletion:
      type: object
      additionalProperties: false
      required: [taskId, answers]
      properties:
        taskId: { $ref: '#/components/schemas/Id' }
        answers: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/TaskAnswer' } }
    Task:
      type: object
      required:
        [id, driverId, driverName, title, status, tiles, completedTileCount, answers, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        formId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        status: { $ref: '#/components/schemas/TaskStatus' }
        tiles: { type: array, items: { $ref: '#/components/schemas/FormTile' } }
        completedTileCount: { type: integer }
        answers: { type: array, items: { $ref: '#/components/schemas/TaskAnswer' } }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { $ref: '#/components/schemas/Timestamp' }
    TaskPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string }
