paths:
  /accrual-policies:
    get:
      operationId: listAccrualPolicies
      tags: [ accrual ]
      summary: List accrual policies by name
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualPolicyList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createAccrualPolicy
      tags: [ accrual ]
      summary: Create an accrual policy
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccrualPolicyInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualPolicy' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /accrual-policies/{id}:
    get:
      operationId: getAccrualPolicy
      tags: [ accrual ]
      summary: Get an accrual policy
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualPolicy' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateAccrualPolicy
      tags: [ accrual ]
      summary: Replace the name, tiers and cap from the current pay period on
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccrualPolicyInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualPolicy' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteAccrualPolicy
      tags: [ accrual ]
      summary: Delete a policy; what it posted stays
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /accrual-policies/{id}/members:
    get:
      operationId: listAccrualMembers
      tags: [ accrual ]
      summary: List a policy's active members by name
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualMemberList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: assignAccrualMembers
      tags: [ accrual ]
      summary: Assign members, replacing their other policy of the same PTO type
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccrualAssignmentInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccrualPolicy' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /accrual-policies/{id}/members/{memberId}:
    delete:
      operationId: unassignAccrualMember
      tags: [ accrual ]
      summary: Remove a member from a policy
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    AccrualTier:
      type: object
      required: [ minYears, amount ]
      properties:
        minYears: { type: integer, minimum: 0, maximum: 60, description: Completed years of service on the last date of the pay period. }
        amount: { type: number, format: double, minimum: 0, maximum: 1000, description: 'Per pay period, in the unit of the PTO type.' }
    AccrualPolicy:
      type: object
      required: [ id, name, ptoTypeId, tiers, cap, memberCount ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ptoTypeId: { type: string, format: uuid }
        tiers: { type: array, items: { $ref: '#/components/schemas/AccrualTier' } }
        cap: { type: number, format: double, nullable: true }
        memberCount: { type: integer, description: Assigned members who are active. }
    AccrualPolicyList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccrualPolicy' } }
        nextCursor: { type: string, nullable: true }
    AccrualPolicyInput:
      type: object
      required: [ name, ptoTypeId, tiers ]
      properties:
        id: { type: string, format: uuid, description: Ignored by an update. }
        name: { type: string, minLength: 1, maxLength: 80, format: non-blank, pattern: \S }
        ptoTypeId: { type: string, format: uuid, description: An update cannot change it. }
        tiers: { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/AccrualTier' } }
        cap:
          type: number
          format: double
          nullable: true
          minimum: 0.001
          maximum: 100000
          description: Accrual stops when available reaches it.
    AccrualAssignmentInput:
      type: object
      description: Selects the active members who match any field.
      properties:
        all: { type: boolean }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        memberIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
    AccrualMember:
      type: object
      required: [ id, displayName, serviceYears, amount ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        serviceYears: { type: integer, nullable: true, description: 'Null without a hireDate, which counts as 0 years.' }
        amount: { type: number, format: double, description: The amount of the member's tier in the current pay period. }
    AccrualMemberList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccrualMember' } }
        nextCursor: { type: string, nullable: true }
