paths:
  /punches:
    post:
      operationId: createPunch
      tags: [ punches ]
      summary: Record a punch; a repeated clientId returns the stored punch
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PunchInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Punch' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timecard:
    get:
      operationId: getTimecard
      tags: [ punches ]
      summary: Get the timecard of a pay period
      parameters:
        - name: period
          in: query
          description: Any date in the period; today when absent.
          schema: { $ref: '#/components/schemas/Date' }
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Timecard' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    PunchKind:
      type: string
      enum: [ in, out ]
    PunchException:
      type: string
      enum: [ early, late, no shift, missing out, outside area, no location, reported ]
    PunchInput:
      type: object
      required: [ clientId, kind, deviceTime ]
      properties:
        clientId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PunchKind' }
        deviceTime: { type: string, format: date-time }
        sentAt: { type: string, format: date-time }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000, nullable: true }
        isReported: { type: boolean, description: The member entered the time of this "out" afterwards. }
    Punch:
      type: object
      required:
        - id
        - memberId
        - shiftId
        - kind
        - deviceTime
        - serverTime
        - lat
        - lng
        - exception
        - exceptions
        - clientId
        - hasClockMismatch
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        shiftId: { type: string, format: uuid, nullable: true }
        kind: { $ref: '#/components/schemas/PunchKind' }
        deviceTime: { type: string, format: date-time }
        serverTime: { type: string, format: date-time }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        exception: { allOf: [ { $ref: '#/components/schemas/PunchException' } ], nullable: true }
        exceptions: { type: array, items: { $ref: '#/components/schemas/PunchException' } }
        clientId: { type: string, format: uuid }
        hasClockMismatch: { type: boolean }
    TimecardDay:
      type: object
      required: [ memberId, date, workedMinutes, timeOffMinutes, exceptions, punches ]
      properties:
        memberId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        workedMinutes: { type: integer }
        timeOffMinutes: { type: integer }
        exceptions: { type: array, items: { $ref: '#/components/schemas/PunchException' } }
        punches: { type: array, items: { $ref: '#/components/schemas/Punch' } }
    Timecard:
      type: object
      required: [ periodStart, periodEnd, totalMinutes, days ]
      properties:
        periodStart: { $ref: '#/components/schemas/Date' }
        periodEnd: { allOf: [ { $ref: '#/components/schemas/Date' } ], description: The last date of the period. }
        totalMinutes: { type: integer }
        days: { type: array, items: { $ref: '#/components/schemas/TimecardDay' } }
