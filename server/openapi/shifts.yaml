paths:
  /shifts:
    get:
      operationId: listShifts
      tags: [ shifts ]
      summary: List the shifts that intersect a range
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: assigneeId, in: query, schema: { type: string, format: uuid } }
        - { name: unitId, in: query, schema: { type: string, format: uuid } }
        - { name: positionId, in: query, schema: { type: string, format: uuid } }
        - name: status
          in: query
          description: Published when absent. Only admins see drafts.
          schema: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/ShiftStatus' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createShift
      tags: [ shifts ]
      summary: Create a shift
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShiftInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/open:
    get:
      operationId: listOpenShifts
      tags: [ shifts ]
      summary: List the open shifts that have not ended
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/OpenShiftFilter' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}:
    get:
      operationId: getShift
      tags: [ shifts ]
      summary: Get a shift
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateShift
      tags: [ shifts ]
      summary: Edit, publish, open or cancel a shift
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShiftPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    ShiftStatus:
      type: string
      enum: [ draft, published, open, cancelled ]
    OpenShiftFilter:
      type: string
      enum: [ all, my_positions, my_bids ]
    AssignmentKind:
      type: string
      enum: [ scheduled, awarded, volunteer, mandatory, swap, cover ]
      description: How the assignee got the shift.
    ShiftAction:
      type: string
      enum:
        - edit
        - publish
        - cancel
        - offer_swap
        - request_cover
        - set_reminder
        - bid
        - withdraw_bid
        - review_bids
        - record_absence
        - assign
        - split
        - acknowledge
        - view_history
    ShiftSummary:
      type: object
      description: A shift as other records embed it.
      required: [ id, unitId, positionId, start, end, assigneeId, assigneeName, status ]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        assigneeId: { type: string, format: uuid, nullable: true }
        assigneeName: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/ShiftStatus' }
    BlockedReason:
      type: object
      description: Why the main action is not in allowedActions. code is the code that the action would fail with.
      required: [ code ]
      properties:
        code: { type: string }
        conflict: { $ref: '#/components/schemas/Conflict' }
    PendingSwapRef:
      type: object
      required: [ id, type, status ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SwapType' }
        status: { $ref: '#/components/schemas/SwapStatus' }
    OwnBid:
      type: object
      required: [ id, status ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BidStatus' }
    Shift:
      type: object
      required:
        - id
        - unitId
        - positionId
        - start
        - end
        - assigneeId
        - assigneeName
        - status
        - orgId
        - bidCloseAt
        - notes
        - assignmentKind
        - creditedMemberId
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        assigneeId: { type: string, format: uuid, nullable: true }
        assigneeName: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/ShiftStatus' }
        orgId: { type: string, format: uuid }
        bidCloseAt: { type: string, format: date-time, nullable: true }
        notes: { type: string }
        assignmentKind: { $ref: '#/components/schemas/AssignmentKind' }
        creditedMemberId:
          type: string
          format: uuid
          nullable: true
          description: Set when a member other than the assignee is credited with the hours.
        allowedActions: { type: array, items: { $ref: '#/components/schemas/ShiftAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
        bidCount: { type: integer, description: 'Pending bids, on an open shift.' }
        myBid: { $ref: '#/components/schemas/OwnBid' }
        pendingSwap: { $ref: '#/components/schemas/PendingSwapRef' }
    ShiftList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        nextCursor: { type: string, nullable: true }
    ShiftInput:
      type: object
      required: [ unitId, positionId, start, end ]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        assigneeId: { type: string, format: uuid, nullable: true }
        status:
          allOf: [ { $ref: '#/components/schemas/ShiftStatus' } ]
          description: When absent, published with an assignee and open without one.
        bidCloseAt: { type: string, format: date-time, nullable: true }
        notes: { type: string, maxLength: 2000 }
    ShiftPatch:
      type: object
      properties:
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        assigneeId: { $ref: '#/components/schemas/PatchID' }
        status: { $ref: '#/components/schemas/ShiftStatus' }
        bidCloseAt: { $ref: '#/components/schemas/PatchInstant' }
        notes: { type: string, maxLength: 2000 }
