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
  /shifts/{id}/bids:
    get:
      operationId: listShiftBids
      tags: [ bids ]
      summary: List a shift's pending bids in rank order, for its approvers
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BidList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}/awards:
    get:
      operationId: listShiftAwards
      tags: [ bids ]
      summary: List a shift's awards with their stored rankings, newest first, for its approvers
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AwardList' } }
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
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
        rank: { type: integer, description: 'From 1, while the bid can be decided.' }
        rankReason: { $ref: '#/components/schemas/RankReason' }
        bidCount: { type: integer, description: The pending bids that rank counts among. }
        isOutOfOrder:
          type: boolean
          description: For approvers. True when an award would pass over a higher-ranked bidder who has no conflict.
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: For approvers, while the bid can be decided.
    BidList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bid' } }
        nextCursor: { type: string, nullable: true }
    BidInput:
      type: object
      required: [ shiftId ]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        note: { type: string, maxLength: 500 }
    RankCriterion:
      type: string
      enum: [ seniority, fewest_extra_hours, longest_since_award, longest_since_mandatory ]
      description: A RankingPolicy, or the order of the mandatory list.
    RankTieBreak:
      type: string
      enum: [ hire_date, bid_time, name ]
      description: What separated a member from a neighbor in the ranking who is equal under the criterion.
    RankReason:
      type: object
      description: The figures that a member was ranked by. Only the criterion's own figure is present, and only after an award.
      required: [ criterion, hireDate ]
      properties:
        criterion: { $ref: '#/components/schemas/RankCriterion' }
        tieBreak: { $ref: '#/components/schemas/RankTieBreak' }
        hireDate: { allOf: [ { $ref: '#/components/schemas/Date' } ], nullable: true }
        extraMinutes: { type: integer, description: 'Awarded, volunteered and mandatory time dated from January 1.' }
        lastAwardAt: { type: string, format: date-time }
        lastMandatoryAt: { type: string, format: date-time }
    RankingEntry:
      type: object
      required: [ rank, memberId, memberName, rankReason, hasBid, hasConflict ]
      properties:
        rank: { type: integer }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        rankReason: { $ref: '#/components/schemas/RankReason' }
        hasBid: { type: boolean }
        hasConflict: { type: boolean }
    AwardKind:
      type: string
      enum: [ awarded, volunteer, mandatory ]
      description: The AssignmentKind that the award gave its shift.
    Award:
      type: object
      required: [ id, shiftId, member, approver, kind, ranking, candidateCount, isOutOfOrder, reason, createdAt ]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberRef' }
        approver: { $ref: '#/components/schemas/MemberRef' }
        kind: { $ref: '#/components/schemas/AwardKind' }
        ranking:
          type: array
          items: { $ref: '#/components/schemas/RankingEntry' }
          description: As it stood at the award. It holds the first 25 candidates, every bidder and the chosen member.
        candidateCount: { type: integer }
        isOutOfOrder: { type: boolean }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    AwardList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Award' } }
        nextCursor: { type: string, nullable: true }
