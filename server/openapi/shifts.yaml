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
        - name: includeColleagues
          in: query
          description: Adds colleagues to the member's own shifts. The range is then at most 62 days instead of 400.
          schema: { type: boolean }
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
  /shifts/assignee-options:
    get:
      operationId: listAssigneeOptions
      tags: [ shifts ]
      summary: List the active members for a prospective or edited shift, the eligible ones first
      parameters:
        - { name: unitId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: positionId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: start, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: end, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: shiftId, in: query, description: The shift that is being edited., schema: { type: string, format: uuid } }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AssigneeOptionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/series:
    post:
      operationId: createShiftSeries
      tags: [ shifts ]
      summary: Create several shifts of a kind, or repeat a shift on weekdays
      description: All of them or none are created, at most 2,000. A repeat with the same shift.id creates nothing.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShiftSeriesInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/series/preview:
    post:
      operationId: previewShiftSeries
      tags: [ shifts ]
      summary: Count the shifts of a series and list their conflicts and warnings
      description: When shift.id names a stored shift, the preview is of editing that shift.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShiftSeriesInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftSeriesPreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/week-copies:
    post:
      operationId: copyWeek
      tags: [ shifts ]
      summary: Copy the shifts of 7 days to another week
      description: At most 2,000 shifts. A shift that the target week already has is not copied again.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WeekCopyInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/WeekCopyResult' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/week-copies/preview:
    post:
      operationId: previewWeekCopy
      tags: [ shifts ]
      summary: Report what copying a week would do
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WeekCopyInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/WeekCopyResult' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/drafts:
    get:
      operationId: listDrafts
      tags: [ shifts ]
      summary: List the drafts of any date, 2,000 a page
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/drafts/publish:
    post:
      operationId: publishDrafts
      tags: [ shifts ]
      summary: Publish drafts, and open those without an assignee
      description: One conflict refuses all of them.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DraftSelection' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/drafts/discard:
    post:
      operationId: discardDrafts
      tags: [ shifts ]
      summary: Cancel drafts, which stay hidden from members
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DraftSelection' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}:
    get:
      operationId: getShift
      tags: [ shifts ]
      summary: Get a shift with its colleagues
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
        rank: { type: integer, description: 'Among the pending bids, from 1.' }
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
        creditedMemberName: { type: string }
        acknowledgedAt: { type: string, format: date-time, description: When the assignee acknowledged a mandatory assignment. For them and the unit's approvers. }
        colleagues:
          type: array
          items: { $ref: '#/components/schemas/ShiftSummary' }
          description: The other published shifts of the unit that overlap this one.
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
        reason: { type: string, maxLength: 500, description: Stored in the audit log. }
    ShiftCount:
      type: object
      required: [ shiftCount ]
      properties:
        shiftCount: { type: integer }
    AssigneeOption:
      type: object
      required: [ id, displayName, unitIds ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        unitIds: { type: array, items: { type: string, format: uuid } }
        conflict: { $ref: '#/components/schemas/Conflict' }
    AssigneeOptionList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssigneeOption' } }
        nextCursor: { type: string, nullable: true }
    ShiftRepetition:
      type: object
      description: Repeats the wall-clock start, end and bidCloseAt on weekdays, from the shift's date through endDate.
      required: [ weekdays, endDate ]
      properties:
        weekdays:
          type: array
          minItems: 1
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
          description: 0 is Sunday.
        endDate: { $ref: '#/components/schemas/Date' }
    ShiftSeriesInput:
      type: object
      required: [ shift ]
      properties:
        shift: { $ref: '#/components/schemas/ShiftInput' }
        count: { type: integer, minimum: 1, maximum: 50, description: Shifts on each date. More than 1 requires no assignee. }
        repetition: { $ref: '#/components/schemas/ShiftRepetition' }
        skipConflicts: { type: boolean, description: Leaves out the dates that conflict instead of refusing the series. }
    PlannedShiftConflict:
      type: object
      required: [ start, conflict ]
      properties:
        start: { type: string, format: date-time, description: The start of the planned shift. }
        conflict: { $ref: '#/components/schemas/Conflict' }
    ShiftSeriesPreview:
      type: object
      required: [ shiftCount, conflicts, warnings ]
      properties:
        shiftCount: { type: integer, description: The shifts without a conflict. }
        conflicts: { type: array, items: { $ref: '#/components/schemas/PlannedShiftConflict' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
    WeekCopyInput:
      type: object
      required: [ sourceStartDate, targetStartDate ]
      properties:
        sourceStartDate: { $ref: '#/components/schemas/Date' }
        targetStartDate: { $ref: '#/components/schemas/Date' }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid }, description: Every unit when empty. }
        publish: { type: boolean, description: The copies are drafts unless this is true. }
    WeekCopyResult:
      type: object
      required: [ shiftCount, duplicateCount, conflicts ]
      properties:
        shiftCount: { type: integer, description: The new shifts. }
        duplicateCount: { type: integer, description: The shifts that the target week already has. }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/PlannedShiftConflict' }
          description: These shifts are copied without their assignee.
    DraftSelection:
      type: object
      required: [ shiftIds ]
      properties:
        shiftIds:
          type: array
          minItems: 1
          maxItems: 2000
          items: { type: string, format: uuid }
          description: A shift that is no longer a draft is left as it is.
