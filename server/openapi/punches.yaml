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
  /clock:
    get:
      operationId: getClockStatus
      tags: [ punches ]
      summary: Get what a phone needs to run the time clock offline for 14 days
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ClockStatus' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /on-duty:
    get:
      operationId: getOnDuty
      tags: [ punches ]
      summary: Get the members of the approver's units who are clocked in or have a shift in progress
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OnDuty' } }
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
        hasClockMismatch: { type: boolean, description: The device's clock was more than 5 minutes from the server's. }
        distanceM: { type: number, format: double, description: Distance from the geofence's centre. Only for approvers. }
        accuracyM: { type: number, format: double, description: Accuracy that the device reported. Only for approvers. }
        correctionId: { type: string, format: uuid, description: The correction that created the punch. }
    TimecardDay:
      type: object
      required: [ memberId, date, workedMinutes, exceptions, punches ]
      properties:
        memberId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        workedMinutes: { type: integer }
        exceptions: { type: array, items: { $ref: '#/components/schemas/PunchException' } }
        punches:
          type: array
          description: The pairs that start on this date. Each "in" is followed by its "out", if it has one.
          items: { $ref: '#/components/schemas/Punch' }
        replacedPunches:
          type: array
          description: The punches that a correction replaced or voided. Absent when there are none.
          items: { $ref: '#/components/schemas/Punch' }
          x-go-type-skip-optional-pointer: true
    Timecard:
      type: object
      required: [ member, periodStart, periodEnd, totalMinutes, days ]
      properties:
        member: { $ref: '#/components/schemas/MemberRef' }
        periodStart: { $ref: '#/components/schemas/Date' }
        periodEnd: { allOf: [ { $ref: '#/components/schemas/Date' } ], description: The last date of the period. }
        totalMinutes: { type: integer }
        days: { type: array, items: { $ref: '#/components/schemas/TimecardDay' } }
    ClockShift:
      type: object
      required: [ id, unitId, positionId, start, end ]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    ShiftBlock:
      type: object
      description: One shift, or several back to back.
      required: [ start, end, matchFrom, onTimeFrom, missingOutAt, shifts ]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        matchFrom: { type: string, format: date-time, description: An "in" from this time on matches the block. }
        onTimeFrom: { type: string, format: date-time, description: An "in" before this time is early. }
        missingOutAt: { type: string, format: date-time, description: The earliest time of a "missing out" in this block. }
        shifts: { type: array, items: { $ref: '#/components/schemas/ClockShift' } }
    ClockStatus:
      type: object
      required: [ latestPunch, lastServerTime, missingOutMinutes, blocks ]
      properties:
        latestPunch: { allOf: [ { $ref: '#/components/schemas/Punch' } ], nullable: true }
        lastServerTime:
          type: string
          format: date-time
          nullable: true
          description: A punch with a later serverTime was stored after this status was read.
        missingOutMinutes: { type: integer, description: The least time from an "in" to its "missing out". }
        blocks: { type: array, items: { $ref: '#/components/schemas/ShiftBlock' } }
    DutyStatus:
      type: string
      enum: [ missing_out, absent, late, due, clocked_out, clocked_in, scheduled ]
      description: A member with no punch for a shift in progress is due within clockGraceMin, then late for an hour, then absent. clocked_out is a break or an early leave. scheduled is a member who is paid from the schedule and need not punch; the clockedIn count includes them.
    OnDutyMember:
      type: object
      required: [ id, displayName, phone, status, punchTime, shift, exceptions ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        phone: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/DutyStatus' }
        punchTime: { type: string, format: date-time, nullable: true, description: The punch that set the status. }
        shift: { allOf: [ { $ref: '#/components/schemas/ClockShift' } ], nullable: true }
        exceptions:
          type: array
          description: Those of the unmatched "in".
          items: { $ref: '#/components/schemas/PunchException' }
    OnDutyCounts:
      type: object
      required: [ clockedIn, late, absent, missingOut ]
      properties:
        clockedIn: { type: integer }
        late: { type: integer }
        absent: { type: integer }
        missingOut: { type: integer }
    OnDuty:
      type: object
      required: [ counts, members ]
      properties:
        counts: { $ref: '#/components/schemas/OnDutyCounts' }
        members: { type: array, description: Sorted by name., items: { $ref: '#/components/schemas/OnDutyMember' } }
