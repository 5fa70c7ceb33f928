paths:
  /messages:
    get:
      operationId: listMessages
      tags: [ messages ]
      summary: List received messages, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createMessage
      tags: [ messages ]
      summary: Send a message
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MessageInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Message' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/{id}/read:
    post:
      operationId: markMessageRead
      tags: [ messages ]
      summary: Mark a message read
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Message' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Audience:
      type: object
      properties:
        all: { type: boolean }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        memberIds: { type: array, maxItems: 2000, items: { type: string, format: uuid } }
    Message:
      type: object
      required: [ id, orgId, senderId, senderName, audience, subject, body, sentAt, readBy ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string }
        body: { type: string }
        sentAt: { type: string, format: date-time }
        readBy:
          type: object
          description: Read times by member id. A recipient sees only their own.
          additionalProperties: { type: string, format: date-time }
    MessageList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageInput:
      type: object
      required: [ audience, subject, body ]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string, minLength: 1, maxLength: 200 }
        body: { type: string, minLength: 1, maxLength: 10000 }
