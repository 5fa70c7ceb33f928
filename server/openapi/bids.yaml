paths:
  /bids:
    post:
      operationId: createBid
      tags: [ bids ]
      summary: Bid on an open shift
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BidInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Bid' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bids/{id}/award:
    post:
      operationId: awardBid
      tags: [ bids ]
      summary: Award the shift to this bid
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
            application/json: { schema: { $ref: '#/components/schemas/Bid' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bids/{id}/reject:
    post:
      operationId: rejectBid
      tags: [ bids ]
      summary: Reject a bid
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
            application/json: { schema: { $ref: '#/components/schemas/Bid' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /bids/{id}/withdraw:
    post:
      operationId: withdrawBid
      tags: [ bids ]
      summary: Withdraw an own bid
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
            application/json: { schema: { $ref: '#/components/schemas/Bid' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    BidAction:
      type: string
      enum: [ award, reject, withdraw ]
    BidStatus:
      type: string
      enum: [ pending, awarded, rejected, withdrawn ]
    Bid:
      type: object
      required: [ id, shiftId, memberId, memberName, note, createdAt, status, shift, allowedActions ]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        note: { type: string }
        createdAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/BidStatus' }
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/BidAction' } }
    BidInput:
      type: object
      required: [ shiftId ]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        note: { type: string, maxLength: 500 }
