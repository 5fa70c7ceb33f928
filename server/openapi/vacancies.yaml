paths:
  /shifts/{id}/candidates:
    get:
      operationId: listVacancyCandidates
      tags: [ vacancies ]
      summary: List the members who can work an open shift in rank order, for its approvers
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: kind
          in: query
          description: Volunteer when absent.
          schema: { $ref: '#/components/schemas/VacancyAssignmentKind' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          description: Part of a name. Matching members keep their rank.
          schema: { type: string, maxLength: 80 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/VacancyCandidateList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}/assign:
    post:
      operationId: assignShift
      tags: [ vacancies ]
      summary: Assign an open shift to a volunteer, or as a mandatory assignment
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VacancyAssignmentInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}/acknowledge:
    post:
      operationId: acknowledgeShift
      tags: [ vacancies ]
      summary: Acknowledge an own mandatory assignment
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}/split:
    post:
      operationId: splitShift
      tags: [ vacancies ]
      summary: Split a shift into consecutive parts
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShiftSplitInput' } }
      responses:
        '200':
          description: Every part, in time order. The first keeps the shift's id.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    VacancyAssignmentKind:
      type: string
      enum: [ volunteer, mandatory ]
    VacancyCandidate:
      type: object
      required: [ rank, memberId, memberName, phone, rankReason, hasBid, isOutOfOrder, warnings ]
      properties:
        rank: { type: integer }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        phone: { type: string, nullable: true }
        rankReason: { $ref: '#/components/schemas/RankReason' }
        hasBid: { type: boolean }
        isOutOfOrder:
          type: boolean
          description: True when assigning would pass over a higher-ranked bidder or, on the mandatory list, anyone.
        warnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
    VacancyCandidateList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VacancyCandidate' } }
        nextCursor: { type: string, nullable: true }
    VacancyAssignmentInput:
      type: object
      required: [ memberId, kind ]
      properties:
        id: { type: string, format: uuid, description: The id of the award. }
        memberId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/VacancyAssignmentKind' }
        reason: { type: string, maxLength: 500 }
    ShiftPartInput:
      type: object
      required: [ start ]
      properties:
        id: { type: string, format: uuid }
        start: { type: string, format: date-time }
    ShiftSplitInput:
      type: object
      required: [ newParts ]
      properties:
        newParts:
          type: array
          minItems: 1
          maxItems: 7
          items: { $ref: '#/components/schemas/ShiftPartInput' }
          description: The parts after the first, in time order. Each ends where the next starts.
