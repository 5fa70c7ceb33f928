paths:
  /corrections:
    get:
      operationId: listCorrections
      tags: [ corrections ]
      summary: List the corrections of a member's pay period, newest first
      parameters:
        - name: period
          in: query
          description: Any date in the period; today when absent.
          schema: { $ref: '#/components/schemas/Date' }
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CorrectionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createCorrection
      tags: [ corrections ]
      summary: Request a correction of own punches, or as an approver correct a member's at once
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CorrectionInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Correction' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}:
    get:
      operationId: getCorrection
      tags: [ corrections ]
      summary: Get a correction
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Correction' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}/approve:
    post:
      operationId: approveCorrection
      tags: [ corrections ]
      summary: Apply a correction, or accept a reported time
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
            application/json: { schema: { $ref: '#/components/schemas/Correction' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}/deny:
    post:
      operationId: denyCorrection
      tags: [ corrections ]
      summary: Deny a correction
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
            application/json: { schema: { $ref: '#/components/schemas/Correction' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}/cancel:
    post:
      operationId: cancelCorrection
      tags: [ corrections ]
      summary: Cancel an own correction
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
            application/json: { schema: { $ref: '#/components/schemas/Correction' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    CorrectionType:
      type: string
      enum: [ add, change, void, reported_out ]
      description: reported_out is the review of a reported "out"; only POST /punches creates it.
    CorrectionStatus:
      type: string
      enum: [ pending, approved, denied, cancelled ]
    CorrectionAction:
      type: string
      enum: [ approve, deny, cancel, correct ]
      description: A reported "out" cannot be denied. In its place, correct means that the actor can change the time of punchId.
    Correction:
      type: object
      required:
        - id
        - memberId
        - memberName
        - type
        - status
        - date
        - punchId
        - originalInTime
        - originalOutTime
        - inTime
        - outTime
        - reason
        - isDirect
        - approver
        - decisionReason
        - createdAt
        - updatedAt
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        type: { $ref: '#/components/schemas/CorrectionType' }
        status: { $ref: '#/components/schemas/CorrectionStatus' }
        date: { $ref: '#/components/schemas/Date' }
        punchId: { type: string, format: uuid, nullable: true }
        originalInTime: { type: string, format: date-time, nullable: true }
        originalOutTime: { type: string, format: date-time, nullable: true }
        inTime: { type: string, format: date-time, nullable: true }
        outTime: { type: string, format: date-time, nullable: true }
        reason: { type: string }
        isDirect: { type: boolean, description: An approver made it without a request. }
        approver: { allOf: [ { $ref: '#/components/schemas/MemberRef' } ], nullable: true }
        decisionReason: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/CorrectionAction' } }
    CorrectionList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { type: string, nullable: true }
    CorrectionInput:
      type: object
      description: add takes inTime, outTime or both; an outTime before the inTime is a break inside a pair. change takes punchId and the new times of its pair. void takes punchId and voids its pair.
      required: [ type, reason ]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid, description: The signed-in member when absent. }
        type: { $ref: '#/components/schemas/CorrectionType' }
        punchId: { type: string, format: uuid, description: Either punch of the pair. }
        inTime: { type: string, format: date-time }
        outTime: { type: string, format: date-time }
        reason: { type: string, minLength: 1, maxLength: 500 }
