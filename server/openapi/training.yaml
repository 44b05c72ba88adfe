x-sync-kinds:
  trainingView: TrainingView
paths:
  /training/modules:
    get:
      operationId: listTrainingModules
      summary: List the fleet's modules by title, without archived ones
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The modules
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/TrainingModuleSummary' } }
    post:
      operationId: createTrainingModule
      summary: Add a module
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrainingContent' } } }
      responses:
        '200':
          description: The saved module
          content: { application/json: { schema: { $ref: '#/components/schemas/TrainingModule' } } }
  /training/modules/{moduleId}:
    get:
      operationId: getTrainingModule
      summary: Get a module with its answers and each active driver's result
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The module
          content: { application/json: { schema: { $ref: '#/components/schemas/TrainingModule' } } }
    put:
      operationId: updateTrainingModule
      summary: Replace a module's content. Earlier passes remain.
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrainingContent' }
            example:
              title: Backing
              cards: [{ kind: text, heading: Get out and look, body: Walk the path first. }]
              quiz: []
      responses:
        '200':
          description: The saved module
          content: { application/json: { schema: { $ref: '#/components/schemas/TrainingModule' } } }
    delete:
      operationId: archiveTrainingModule
      summary: Remove a module from the library. Drivers who have it keep it.
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The module is archived }
  /training/modules/{moduleId}/assignments:
    post:
      operationId: assignTrainingModule
      summary: Assign a module to drivers. One who already has it is unaffected.
      tags: [Training, Overview]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrainingAssignmentRequest' }
            example: { driverIds: [0197596e-6d80-7000-8000-000000000001] }
      responses:
        '204': { description: The drivers have the module }
  /training/modules/{moduleId}/assignments/{driverId}:
    delete:
      operationId: unassignTrainingModule
      summary: Withdraw a module from a driver who has not passed it
      tags: [Training, Safety]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The driver no longer has the module }
  /training/modules/{moduleId}/attempts:
    post:
      operationId: createQuizAttempt
      summary: Grade the caller's answers to an assigned module's quiz
      tags: [Training, Rewards, Safety]
      security: [{ bearerAuth: [driver] }]
      parameters:
        - { name: moduleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizAttemptRequest' }
            example: { quizVersion: 1, answerIndexes: [0] }
      responses:
        '200':
          description: The result, with the correct answers
          content: { application/json: { schema: { $ref: '#/components/schemas/QuizResult' } } }
  /me/training:
    get:
      operationId: listAssignedModules
      summary: List the caller's modules in the caller's language, without answers
      tags: [Training]
      security: [{ bearerAuth: [driver] }]
      responses:
        '200':
          description: The modules, newest first
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/AssignedModule' } }
  /drivers/{driverId}/training:
    get:
      operationId: listDriverTrainingResults
      summary: List one driver's results, unfinished modules first
      tags: [Training]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: driverId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The results
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/TrainingResult' } }
components:
  schemas:
    TrainingCardKind: { type: string, enum: [text, image, video] }
    TrainingCard:
      type: object
      description: An image or video card needs the `fileId` of an uploaded file of that kind
      additionalProperties: false
      required: [kind, heading, body]
      properties:
        kind: { $ref: '#/components/schemas/TrainingCardKind' }
        heading: { $ref: '#/components/schemas/Name' }
        body: { $ref: '#/components/schemas/Note' }
        fileId: { $ref: '#/components/schemas/Id' }
    QuizText: { type: string, minLength: 1, maxLength: 300, pattern: '^\s*[^\s\x00][^\x00]*$' }
    QuizQuestion:
      type: object
      additionalProperties: false
      required: [text, options, answerIndex, explanation]
      properties:
        text: { $ref: '#/components/schemas/QuizText' }
        options:
          {
            type: array,
            minItems: 2,
            maxItems: 4,
            items: { $ref: '#/components/schemas/QuizText' },
          }
        answerIndex: { type: integer, minimum: 0, maximum: 3 }
        explanation: { type: string, maxLength: 500, pattern: '^[^\x00]*$' }
    TrainingContent:
      type: object
      additionalProperties: false
      required: [title, cards, quiz]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        cards:
          {
            type: array,
            minItems: 1,
            maxItems: 5,
            items: { $ref: '#/components/schemas/TrainingCard' },
          }
        quiz: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/QuizQuestion' } }
    TrainingModuleSummary:
      type: object
      required: [id, title, cardCount, questionCount, assignedCount, passedCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        cardCount: { type: integer }
        questionCount: { type: integer }
        assignedCount: { type: integer }
        passedCount: { type: integer }
    TrainingModule:
      type: object
      required: [id, content, isTranslated, archived, results]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        content: { $ref: '#/components/schemas/TrainingContent' }
        isTranslated: { type: boolean, description: True until a starter module is edited }
        archived: { type: boolean }
        results: { type: array, items: { $ref: '#/components/schemas/TrainingResult' } }
    TrainingProgress:
      type: object
      required: [assignedAt, attemptCount]
      properties:
        assignedAt: { $ref: '#/components/schemas/Timestamp' }
        viewedAt: { $ref: '#/components/schemas/Timestamp' }
        attemptCount: { type: integer }
        scorePct: { type: integer, description: The best score of any attempt }
        passedAt: { $ref: '#/components/schemas/Timestamp' }
    TrainingResult:
      type: object
      required: [moduleId, moduleTitle, driverId, driverName, progress]
      properties:
        moduleId: { $ref: '#/components/schemas/Id' }
        moduleTitle: { type: string }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        progress: { $ref: '#/components/schemas/TrainingProgress' }
    TrainingAssignmentRequest:
      type: object
      additionalProperties: false
      required: [driverIds]
      properties:
        driverIds:
          { type: array, minItems: 1, maxItems: 5000, items: { $ref: '#/components/schemas/Id' } }
    AssignedQuestion:
      type: object
      required: [text, options]
      properties:
        text: { type: string }
        options: { type: array, items: { type: string } }
    AssignedModule:
      type: object
      required: [id, title, cards, questions, quizVersion, progress]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        cards: { type: array, items: { $ref: '#/components/schemas/TrainingCard' } }
        questions: { type: array, items: { $ref: '#/components/schemas/AssignedQuestion' } }
        quizVersion: { type: integer }
        progress: { $ref: '#/components/schemas/TrainingProgress' }
    TrainingView:
      type: object
      description: The driver finished a module's cards, which passes a module that has no quiz
      additionalProperties: false
      required: [moduleId]
      properties:
        moduleId: { $ref: '#/components/schemas/Id' }
    QuizAttemptRequest:
      type: object
      additionalProperties: false
      required: [quizVersion, answerIndexes]
      properties:
        quizVersion: { type: integer, minimum: 1, maximum: 1000000 }
        answerIndexes:
          {
            type: array,
            minItems: 1,
            maxItems: 10,
            items: { type: integer, minimum: 0, maximum: 3 },
          }
    QuizResult:
      type: object
      required: [scorePct, correctCount, passed, isFirstPass, quiz]
      properties:
        scorePct: { type: integer }
        correctCount: { type: integer }
        passed: { type: boolean, description: Whether this attempt scored 80% or more }
        isFirstPass: { type: boolean, description: Whether this attempt earned the module's points }
        quiz: { type: array, items: { $ref: '#/components/schemas/QuizQuestion' } }
