paths:
  /pto:
    get:
      operationId: getPto
      tags: [ timeoff ]
      summary: Get balances and the latest requests
      parameters:
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PtoOverview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pto/ledger:
    get:
      operationId: listPtoLedger
      tags: [ timeoff ]
      summary: List the changes of one balance, newest first
      parameters:
        - { name: ptoTypeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: memberId, in: query, description: The signed-in member when absent., schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PtoLedgerEntryList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pto/balances:
    get:
      operationId: listMemberBalances
      tags: [ timeoff ]
      summary: List the active members by name with their balances
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 80 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberBalancesList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /absences:
    post:
      operationId: recordAbsence
      tags: [ timeoff ]
      summary: Record the absence of a shift's assignee and open the shift
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AbsenceInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/RecordedAbsence' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /absences/preview:
    post:
      operationId: previewAbsence
      tags: [ timeoff ]
      summary: Calculate an absence without storing it
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AbsenceInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AbsencePreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff:
    get:
      operationId: listTimeOff
      tags: [ timeoff ]
      summary: List a member's requests, latest start date first
      parameters:
        - { name: memberId, in: query, description: The signed-in member when absent., schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequestList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTimeOff
      tags: [ timeoff ]
      summary: Request time off
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TimeOffInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/preview:
    post:
      operationId: previewTimeOff
      tags: [ timeoff ]
      summary: Calculate a request without storing it
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TimeOffInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffPreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/days:
    get:
      operationId: listTimeOffDays
      tags: [ timeoff ]
      summary: List the approved days off that intersect a range, for the schedules
      description: The range is at most 400 days with memberId, and 100 days without.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffDayList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/{id}:
    get:
      operationId: getTimeOff
      tags: [ timeoff ]
      summary: Get a request
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/{id}/approve:
    post:
      operationId: approveTimeOff
      tags: [ timeoff ]
      summary: Approve and open the affected shifts
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/Decision' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/{id}/deny:
    post:
      operationId: denyTimeOff
      tags: [ timeoff ]
      summary: Deny a request
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/Decision' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timeoff/{id}/cancel:
    post:
      operationId: cancelTimeOff
      tags: [ timeoff ]
      summary: Cancel a request and refund its amount
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/Decision' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimeOffRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /members/{id}/pto-adjustments:
    post:
      operationId: createPtoAdjustment
      tags: [ timeoff ]
      summary: Add to, subtract from or set a balance
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PtoAdjustmentInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/PtoBalance' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    TimeOffAction:
      type: string
      enum: [ approve, deny, cancel ]
    TimeOffStatus:
      type: string
      enum: [ pending, approved, denied, cancelled ]
    PtoBalance:
      type: object
      required: [ memberId, ptoTypeId, available, pending, used ]
      properties:
        memberId: { type: string, format: uuid }
        ptoTypeId: { type: string, format: uuid }
        available: { type: number, format: double }
        pending: { type: number, format: double }
        used: { type: number, format: double }
        nextAccrual: { $ref: '#/components/schemas/NextAccrual' }
    NextAccrual:
      type: object
      description: In GET /pto, for a member who is assigned to an accrual policy.
      required: [ date, amount, cap ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        amount: { type: number, format: double, description: Limited by the cap at the current balance. }
        cap: { type: number, format: double, nullable: true }
    MemberBalances:
      type: object
      required: [ memberId, memberName, balances ]
      properties:
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        balances: { type: array, items: { $ref: '#/components/schemas/PtoBalance' } }
    MemberBalancesList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberBalances' } }
        nextCursor: { type: string, nullable: true }
    PtoLedgerCause:
      type: string
      enum: [ adjustment, import, accrual, comp_time, request, approval, denial, cancellation, refund, absence ]
    PtoLedgerEntry:
      type: object
      required:
        - id
        - cause
        - availableChange
        - pendingChange
        - usedChange
        - availableAfter
        - pendingAfter
        - startDate
        - endDate
        - requestId
        - reason
        - actor
        - createdAt
      properties:
        id: { type: string, format: uuid }
        cause: { $ref: '#/components/schemas/PtoLedgerCause' }
        availableChange: { type: number, format: double }
        pendingChange: { type: number, format: double }
        usedChange: { type: number, format: double }
        availableAfter: { type: number, format: double }
        pendingAfter: { type: number, format: double }
        startDate:
          allOf: [ { $ref: '#/components/schemas/Date' } ]
          nullable: true
          description: The first date of the time off or the pay period that caused the entry.
        endDate: { allOf: [ { $ref: '#/components/schemas/Date' } ], nullable: true }
        requestId: { type: string, format: uuid, nullable: true }
        reason: { type: string }
        actor: { allOf: [ { $ref: '#/components/schemas/MemberRef' } ], nullable: true }
        createdAt: { type: string, format: date-time }
    PtoLedgerEntryList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PtoLedgerEntry' } }
        nextCursor: { type: string, nullable: true }
    PtoAdjustmentMode:
      type: string
      enum: [ add, set ]
      description: With add, the default, amount is added to available. With set it replaces available.
    PtoOverview:
      type: object
      required: [ memberName, balances, requests, hasMoreRequests ]
      properties:
        balances: { type: array, items: { $ref: '#/components/schemas/PtoBalance' } }
        requests: { type: array, items: { $ref: '#/components/schemas/TimeOffRequest' } }
        hasMoreRequests: { type: boolean, description: GET /timeoff lists all of them. }
        memberName: { type: string }
    PtoAdjustmentInput:
      type: object
      required: [ ptoTypeId, amount, reason ]
      properties:
        id: { type: string, format: uuid }
        ptoTypeId: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/PtoAdjustmentMode' }
        amount: { type: number, format: double, minimum: -100000, maximum: 100000 }
        reason: { type: string, minLength: 1, maxLength: 500, format: non-blank, pattern: \S }
    TimeOffRequest:
      type: object
      required:
        - id
        - memberId
        - memberName
        - ptoTypeId
        - startDate
        - endDate
        - startTime
        - excludedDates
        - hoursPerDay
        - totalAmount
        - note
        - status
        - isAbsence
        - isUnpaid
        - affectedShifts
        - createdAt
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        ptoTypeId: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        startTime: { allOf: [ { $ref: '#/components/schemas/TimeOfDay' } ], nullable: true }
        excludedDates: { type: array, items: { $ref: '#/components/schemas/Date' } }
        hoursPerDay: { type: number, format: double }
        totalAmount: { type: number, format: double }
        note: { type: string }
        status: { $ref: '#/components/schemas/TimeOffStatus' }
        isAbsence: { type: boolean, description: An approver recorded it for the member. }
        isUnpaid: { type: boolean, description: totalAmount was not taken from the balance. }
        affectedShifts:
          type: array
          items: { $ref: '#/components/schemas/ShiftSummary' }
          description: While pending, the shifts or parts that approval opens. Once approved, those that are still open.
        createdAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/TimeOffAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: For approvers, while the request is pending.
        othersOff:
          type: array
          items: { $ref: '#/components/schemas/MemberRef' }
          description: For approvers, while the request is pending. Members of the same units with approved time off on its dates.
        balanceLeft: { type: number, format: double, description: 'While the request is pending: available minus pending.' }
    TimeOffRequestList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeOffRequest' } }
        nextCursor: { type: string, nullable: true }
    TimeOffCost:
      type: object
      required: [ excludedDates, dayCount, totalAmount, balanceLeft ]
      properties:
        excludedDates: { type: array, items: { $ref: '#/components/schemas/Date' } }
        dayCount: { type: integer }
        totalAmount: { type: number, format: double }
        balanceLeft: { type: number, format: double, description: Negative when the request exceeds the balance. }
    TimeOffPreview:
      type: object
      required: [ proposedHoursPerDay, shiftDates, affectedShifts, allDays ]
      properties:
        proposedHoursPerDay: { type: number, format: double }
        shiftDates: { type: array, items: { $ref: '#/components/schemas/Date' } }
        affectedShifts: { type: array, items: { $ref: '#/components/schemas/ShiftSummary' } }
        allDays: { $ref: '#/components/schemas/TimeOffCost' }
        shiftDaysOnly:
          allOf: [ { $ref: '#/components/schemas/TimeOffCost' } ]
          description: Present when the range holds both shift days and days off.
    AbsenceInput:
      type: object
      required: [ shiftId, ptoTypeId ]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        memberId: { type: string, format: uuid, description: 'When present, the absence is refused unless this member is the assignee.' }
        ptoTypeId: { type: string, format: uuid }
        start: { type: string, format: date-time, description: The start of the shift when absent. }
        end: { type: string, format: date-time, description: The end of the shift when absent. }
        isUnpaid: { type: boolean }
        note: { type: string, maxLength: 500 }
    AbsencePreview:
      type: object
      required: [ affectedShifts, totalAmount, isBalanceShort, workedMinutes, cancelledRequestCount ]
      properties:
        affectedShifts: { type: array, items: { $ref: '#/components/schemas/ShiftSummary' } }
        totalAmount: { type: number, format: double }
        isBalanceShort: { type: boolean }
        balanceLeft: { type: number, format: double, description: Only for the member's approvers. }
        workedMinutes: { type: integer, description: Time already worked that the absence leaves out. }
        cancelledRequestCount: { type: integer, description: Pending requests that the absence overlaps. }
    RecordedAbsence:
      type: object
      required: [ request, openedShiftIds ]
      properties:
        request: { $ref: '#/components/schemas/TimeOffRequest' }
        openedShiftIds: { type: array, items: { type: string, format: uuid } }
    TimeOffInput:
      type: object
      required: [ ptoTypeId, startDate, endDate ]
      properties:
        id: { type: string, format: uuid }
        ptoTypeId: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        hoursPerDay:
          type: number
          format: double
          minimum: 0.001
          maximum: 24
          description: When absent, the length of the shift on those dates, else 8.
        startTime: { allOf: [ { $ref: '#/components/schemas/TimeOfDay' } ], nullable: true }
        excludedDates: { type: array, maxItems: 366, items: { $ref: '#/components/schemas/Date' } }
        note: { type: string, maxLength: 500 }
    TimeOffDay:
      type: object
      description: The optional fields go only to the member and their approvers.
      required: [ memberId, memberName, unitIds, positionIds, date, partialStart, partialEnd ]
      properties:
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        unitIds: { type: array, items: { type: string, format: uuid } }
        positionIds: { type: array, items: { type: string, format: uuid } }
        date: { $ref: '#/components/schemas/Date' }
        partialStart: { type: string, format: date-time, nullable: true }
        partialEnd: { type: string, format: date-time, nullable: true }
        requestId: { type: string, format: uuid }
        ptoTypeId: { type: string, format: uuid }
    TimeOffDayList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeOffDay' } }
        nextCursor: { type: string, nullable: true }
