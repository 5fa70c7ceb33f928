paths:
  /members:
    get:
      operationId: listMembers
      tags: [ members ]
      summary: List members by name
      parameters:
        - name: search
          in: query
          description: Part of a name, ignoring case and accents. For an admin, also of an email or employeeNumber.
          schema: { type: string, maxLength: 80 }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: unitId, in: query, schema: { type: string, format: uuid } }
        - { name: positionId, in: query, schema: { type: string, format: uuid } }
        - { name: active, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createMember
      tags: [ members ]
      summary: Enroll a member
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MemberInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /members/{id}:
    get:
      operationId: getMember
      tags: [ members ]
      summary: Get a member
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateMember
      tags: [ members ]
      summary: Change, deactivate or reactivate a member
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MemberPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /members/{id}/deactivation:
    get:
      operationId: previewDeactivation
      tags: [ members ]
      summary: Count what deactivating a member would change
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeactivationPreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /members/{id}/invite:
    post:
      operationId: inviteMember
      tags: [ members ]
      summary: Queue an invitation mail; a repeat within 10 minutes queues none
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /members/{id}/sign-out:
    post:
      operationId: signOutMember
      tags: [ members ]
      summary: Revoke every session of a member
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Role:
      type: string
      enum: [ worker, supervisor, admin ]
    Member:
      type: object
      description: The optional fields go only to the member and their approvers.
      required: [ id, orgId, displayName, role, unitIds, positionIds, active ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        unitIds: { type: array, items: { type: string, format: uuid } }
        positionIds: { type: array, items: { type: string, format: uuid } }
        active: { type: boolean }
        authSubject: { type: string }
        email: { type: string }
        phone: { type: string }
        employeeNumber: { type: string }
        hireDate: { $ref: '#/components/schemas/Date' }
    MemberList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    MemberInput:
      type: object
      required: [ email, displayName ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, minLength: 3, maxLength: 254 }
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: '#/components/schemas/Role' }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        positionIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        active: { type: boolean }
        phone: { type: string, maxLength: 40, nullable: true }
        employeeNumber: { type: string, maxLength: 40, nullable: true }
        hireDate: { allOf: [ { $ref: '#/components/schemas/Date' } ], nullable: true }
        sendInvitation: { type: boolean }
    MemberPatch:
      type: object
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: '#/components/schemas/Role' }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        positionIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        active: { type: boolean }
        phone: { $ref: '#/components/schemas/PatchShortText' }
        employeeNumber: { $ref: '#/components/schemas/PatchShortText' }
        hireDate: { $ref: '#/components/schemas/PatchDate' }
        reason: { type: string, maxLength: 500, description: Stored in the audit log. }
    DeactivationPreview:
      type: object
      required: [ isLastAdmin, hasShiftInProgress, futureShiftCount, draftCount, bidCount, swapCount, timeOffCount, approvedTimeOffCount ]
      properties:
        isLastAdmin: { type: boolean, description: The deactivation would be refused. }
        hasShiftInProgress: { type: boolean, description: The rest of that shift would open. }
        futureShiftCount: { type: integer, description: Published shifts that would open. }
        draftCount: { type: integer, description: Drafts that would lose their assignee. }
        bidCount: { type: integer }
        swapCount: { type: integer }
        timeOffCount: { type: integer }
        approvedTimeOffCount: { type: integer, description: Approved paid time off that has not ended. It would be kept. }
