paths:
  /events:
    get:
      operationId: listEvents
      tags: [ events ]
      summary: List the events of the member's units that intersect a range
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EventList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createEvent
      tags: [ events ]
      summary: Create an event
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EventInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Event:
      type: object
      required: [ id, orgId, unitIds, title, start, end ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        unitIds:
          type: array
          items: { type: string, format: uuid }
          description: Empty means everyone.
        title: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    EventList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { type: string, nullable: true }
    EventInput:
      type: object
      required: [ title, start, end ]
      properties:
        id: { type: string, format: uuid }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        title: { type: string, minLength: 1, maxLength: 120 }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
