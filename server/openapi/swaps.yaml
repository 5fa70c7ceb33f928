paths:
  /swaps:
    post:
      operationId: createSwap
      tags: [ swaps ]
      summary: Offer a swap or request a cover
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SwapInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/colleague-options:
    get:
      operationId: listSwapColleagueOptions
      tags: [ swaps ]
      summary: List the colleagues to whom an own shift can be offered, those without a conflict first
      parameters:
        - { name: requesterShiftId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: search, in: query, schema: { type: string, maxLength: 80 } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapColleagueOptionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/shift-options:
    get:
      operationId: listSwapShiftOptions
      tags: [ swaps ]
      summary: List a member's next 366 shifts, those that are not blocked first
      parameters:
        - { name: assigneeId, in: query, required: true, schema: { type: string, format: uuid } }
        - name: requesterShiftId
          in: query
          description: The own shift that each option would be exchanged for.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapShiftOptionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/preview:
    get:
      operationId: previewSwap
      tags: [ swaps ]
      summary: Tell who would be credited if a request were sent and approved
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/SwapType' } }
        - { name: requesterShiftId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: counterpartId, in: query, schema: { type: string, format: uuid } }
        - { name: counterpartShiftId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapPreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}:
    get:
      operationId: getSwap
      tags: [ swaps ]
      summary: Get a swap or cover
      description: Readable by its parties, its approvers and, while it is offered to anyone, the eligible members.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/accept:
    post:
      operationId: acceptSwap
      tags: [ swaps ]
      summary: Accept as the counterpart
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
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/decline:
    post:
      operationId: declineSwap
      tags: [ swaps ]
      summary: Decline as the counterpart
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
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/hide:
    post:
      operationId: hideSwap
      tags: [ swaps ]
      summary: Remove a cover that is offered to anyone from the own inbox
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/approve:
    post:
      operationId: approveSwap
      tags: [ swaps ]
      summary: Approve and exchange the assignees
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
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/deny:
    post:
      operationId: denySwap
      tags: [ swaps ]
      summary: Deny as an approver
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
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /swaps/{id}/cancel:
    post:
      operationId: cancelSwap
      tags: [ swaps ]
      summary: Cancel as the requester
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
            application/json: { schema: { $ref: '#/components/schemas/SwapRequest' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    SwapAction:
      type: string
      enum: [ accept, decline, hide, approve, deny, cancel ]
    SwapType:
      type: string
      enum: [ swap, cover ]
    SwapStatus:
      type: string
      enum: [ pending_counterpart, pending_approval, approved, declined, denied, cancelled, expired ]
    SwapRequest:
      type: object
      description: requesterShift and counterpartShift are the shifts as they were offered.
      required:
        - id
        - type
        - requesterId
        - requesterName
        - requesterShiftId
        - requesterShift
        - counterpartId
        - counterpartName
        - counterpartShiftId
        - counterpartShift
        - status
        - approverId
        - createdAt
        - updatedAt
        - expiresAt
        - credits
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SwapType' }
        requesterId: { type: string, format: uuid }
        requesterName: { type: string }
        requesterShiftId: { type: string, format: uuid }
        requesterShift: { $ref: '#/components/schemas/ShiftSummary' }
        counterpartId: { type: string, format: uuid, nullable: true }
        counterpartName: { type: string, nullable: true }
        counterpartShiftId: { type: string, format: uuid, nullable: true }
        counterpartShift: { allOf: [ { $ref: '#/components/schemas/ShiftSummary' } ], nullable: true }
        status: { $ref: '#/components/schemas/SwapStatus' }
        approverId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, description: The start of the earlier shift. }
        credits:
          type: array
          items: { $ref: '#/components/schemas/SwapCredit' }
          description: One for each shift while the request is pending or approved, else empty.
        allowedActions: { type: array, items: { $ref: '#/components/schemas/SwapAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: For approvers, while the request is pending.
    SwapInput:
      type: object
      required: [ type, requesterShiftId ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SwapType' }
        requesterShiftId: { type: string, format: uuid }
        counterpartId:
          type: string
          format: uuid
          nullable: true
          description: Null on a cover means anyone eligible.
        counterpartShiftId: { type: string, format: uuid, nullable: true }
    SwapCredit:
      type: object
      description: Who is credited with the hours of one shift once the request is approved.
      required: [ shiftStart, member ]
      properties:
        shiftStart: { type: string, format: date-time }
        member:
          allOf: [ { $ref: '#/components/schemas/MemberRef' } ]
          nullable: true
          description: Null for whoever accepts a cover that is offered to anyone.
    SwapPreview:
      type: object
      required: [ credits ]
      properties:
        credits: { type: array, items: { $ref: '#/components/schemas/SwapCredit' } }
    SwapColleagueOption:
      type: object
      required: [ id, displayName, unitIds, positionIds ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        unitIds: { type: array, items: { type: string, format: uuid } }
        positionIds: { type: array, items: { type: string, format: uuid } }
        conflict: { $ref: '#/components/schemas/Conflict' }
    SwapColleagueOptionList:
      type: object
      required: [ items, nextCursor, isTruncated ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SwapColleagueOption' } }
        nextCursor: { type: string, nullable: true }
        isTruncated: { type: boolean, description: More than 200 colleagues match; search finds the others. }
    SwapShiftOption:
      type: object
      required: [ shift ]
      properties:
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
    SwapShiftOptionList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SwapShiftOption' } }
        nextCursor: { type: string, nullable: true }
