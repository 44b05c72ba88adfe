paths:
  /ready:
    get:
      operationId: getReadiness
      summary: Readiness probe. It fails with 503 while PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: The replica can serve requests
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
  /socket:
    get:
      operationId: openSocket
      summary: Open the WebSocket that carries the caller's events
      description: A client that cannot set headers offers the subprotocols `bearer, <token>`.
      security: [{ bearerAuth: [driver, manager] }]
      parameters:
        - name: pushToken
          in: query
          description: Identifies the device to the push gateway
          schema: { type: string }
      responses:
        '101':
          description: The stream of events, which starts with `ready`
          content: { application/json: { schema: { $ref: '#/components/schemas/RealtimeEvent' } } }
components:
  schemas:
    Readiness:
      type: object
      required: [isRedisReachable]
      properties:
        isRedisReachable: { type: boolean }
    RealtimeEvent:
      description: A text message from the server's WebSocket
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/MessageNewEvent'
        - $ref: '#/components/schemas/MessageReadEvent'
        - $ref: '#/components/schemas/SosFlagEvent'
        - $ref: '#/components/schemas/SosAckEvent'
        - $ref: '#/components/schemas/DefectNewEvent'
        - $ref: '#/components/schemas/DataChangedEvent'
        - $ref: '#/components/schemas/PushEvent'
        - $ref: '#/components/schemas/ReadyEvent'
        - $ref: '#/components/schemas/PongEvent'
    MessageNewEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['message:new'] }
        payload: { $ref: '#/components/schemas/Message' }
    MessageReadEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['message:read'] }
        payload: { $ref: '#/components/schemas/ReadReceipt' }
    SosFlagEvent:
      type: object
      description: A flag was raised or cancelled
      required: [type, payload]
      properties:
        type: { type: string, enum: ['sos:flag'] }
        payload: { $ref: '#/components/schemas/SosFlag' }
    SosAckEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['sos:ack'] }
        payload: { $ref: '#/components/schemas/SosFlag' }
    DefectNewEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['defect:new'] }
        payload: { $ref: '#/components/schemas/DefectReference' }
    DataChangedEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['data:changed'] }
        payload: { $ref: '#/components/schemas/DataChange' }
    PushEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: ['push'] }
        payload: { $ref: '#/components/schemas/PushMessage' }
    ReadyEvent:
      type: object
      description: Events flow from now on, and earlier ones may be lost, so the client reloads
      required: [type]
      properties:
        type: { type: string, enum: ['ready'] }
    PongEvent:
      type: object
      description: Answers the text message `ping`
      required: [type]
      properties:
        type: { type: string, enum: ['pong'] }
    DefectReference:
      type: object
      required: [defectId]
      properties:
        defectId: { $ref: '#/components/schemas/Id' }
    DataChange:
      type: object
      description: The OpenAPI tags of the data to reload
      required: [tags]
      properties:
        tags: { type: array, items: { type: string } }
