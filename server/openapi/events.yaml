paths:
  /events:
    get:
      operationId: listEvents
      tags: [ events ]
      summary: List the events of the member's units that intersect a range
      description: The range is at most 400 days. Cancelled events are left out.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - name: allUnits
          in: query
          description: For an admin, includes the events of units that they are not in.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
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
  /events/all:
    get:
      operationId: listAllEvents
      tags: [ events ]
      summary: List the events of all units for an admin, cancelled ones included
      parameters:
        - name: hasEnded
          in: query
          description: True lists ended events, latest first. Otherwise the list has the others, earliest first.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EventList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events/{id}:
    get:
      operationId: getEvent
      tags: [ events ]
      summary: Get an event
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateEvent
      tags: [ events ]
      summary: Edit an event
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EventPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      tags: [ events ]
      summary: Cancel an event
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Event:
      type: object
      required: [ id, orgId, unitIds, title, start, end, location, notes, isCancelled, allowedActions ]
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
        location: { type: string }
        notes: { type: string }
        isCancelled: { type: boolean }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/EventAction' } }
    EventAction:
      type: string
      enum: [ edit, cancel ]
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
        title: { type: string, minLength: 1, maxLength: 120, format: non-blank, pattern: '\S' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: At most 31 days after start. }
        location: { type: string, maxLength: 200 }
        notes: { type: string, maxLength: 2000 }
    EventPatch:
      type: object
      properties:
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        title: { type: string, minLength: 1, maxLength: 120, format: non-blank, pattern: '\S' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: At most 31 days after start. }
        location: { type: string, maxLength: 200 }
        notes: { type: string, maxLength: 2000 }
