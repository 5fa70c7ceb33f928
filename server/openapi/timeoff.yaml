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
  /timeoff:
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
  /timeoff/days:
    get:
      operationId: listTimeOffDays
      tags: [ timeoff ]
      summary: List the approved days off that intersect a range, for the schedules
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
      summary: Add to or subtract from a balance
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
    PtoOverview:
      type: object
      required: [ balances, requests ]
      properties:
        balances: { type: array, items: { $ref: '#/components/schemas/PtoBalance' } }
        requests: { type: array, items: { $ref: '#/components/schemas/TimeOffRequest' } }
    PtoAdjustmentInput:
      type: object
      required: [ ptoTypeId, amount, reason ]
      properties:
        id: { type: string, format: uuid }
        ptoTypeId: { type: string, format: uuid }
        amount: { type: number, format: double, minimum: -100000, maximum: 100000 }
        reason: { type: string, minLength: 1, maxLength: 500 }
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
        createdAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/TimeOffAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: For approvers, while the request is pending.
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
      required: [ memberId, memberName, date, partialStart, partialEnd ]
      properties:
        memberId: { type: string, format: uuid }
        memberName: { type: string }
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
