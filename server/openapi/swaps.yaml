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
