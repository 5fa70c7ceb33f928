paths:
  /calendar-subscription:
    get:
      operationId: getCalendarSubscription
      tags: [ calendar ]
      summary: Get the state of the member's calendar subscription
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CalendarSubscription' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createCalendarSubscription
      tags: [ calendar ]
      summary: Create the member's feed address, which revokes the previous one
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/CalendarFeedAddress' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteCalendarSubscription
      tags: [ calendar ]
      summary: Revoke the member's feed address
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ErrorResponse' }
  /calendar/{id}/{secret}/turnout.ics:
    get:
      operationId: getCalendarFeed
      tags: [ calendar, raw ]
      summary: Get a member's shifts, approved time off and events as iCalendar
      description: Covers 90 days back and 400 days ahead. The secret in the path is the credential.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: secret, in: path, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: OK
          content:
            text/calendar: { schema: { type: string } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    CalendarSubscription:
      type: object
      required: [ isActive, lastFetchedAt ]
      properties:
        isActive: { type: boolean }
        lastFetchedAt: { type: string, format: date-time, nullable: true }
    CalendarFeedAddress:
      type: object
      required: [ url ]
      properties:
        url: { type: string, description: 'Returned once, because the server keeps only a hash of its secret.' }
