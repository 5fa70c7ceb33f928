paths:
  /staffing-requirements:
    get:
      operationId: listStaffingRequirements
      tags: [ coverage ]
      summary: List the minimum head counts; an organization has at most 10,000
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffingRequirementList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /staffing-requirements/{id}:
    put:
      operationId: saveStaffingRequirement
      tags: [ coverage ]
      summary: Create or replace a minimum head count
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/StaffingRequirementInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffingRequirement' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteStaffingRequirement
      tags: [ coverage ]
      summary: Delete a minimum head count
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /coverage:
    get:
      operationId: listCoverage
      tags: [ coverage ]
      summary: Compare the published schedule with the requirements, for up to 31 dates
      parameters:
        - { name: startDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
        - { name: endDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnitCoverageList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /coverage/open-shifts:
    post:
      operationId: postCoverageGap
      tags: [ coverage ]
      summary: Post open shifts for the part of a gap that has none; repeating the call posts nothing
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CoverageGapInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShiftList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /schedule-status:
    get:
      operationId: getScheduleStatus
      tags: [ coverage ]
      summary: Get how far an admin's setup and published schedule reach
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ScheduleStatus' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    StaffingRequirementInput:
      type: object
      description: Where requirements of one unit and position overlap, the highest minCount applies.
      required: [ unitId, positionId, weekdays, startTime, endTime, minCount ]
      properties:
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        weekdays:
          type: array
          description: The days on which the time range starts; 0 is Sunday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { type: integer, format: int32, minimum: 0, maximum: 6 }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        minCount: { type: integer, minimum: 1, maximum: 200 }
    StaffingRequirement:
      allOf:
        - { $ref: '#/components/schemas/StaffingRequirementInput' }
        - { type: object, required: [ id ], properties: { id: { type: string, format: uuid } } }
    StaffingRequirementList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffingRequirement' } }
        nextCursor: { type: string, nullable: true }
    CoverageGap:
      type: object
      required: [ positionId, start, end, missingCount, openShiftIds ]
      properties:
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        missingCount: { type: integer }
        openShiftIds: { type: array, description: The open shifts that span the gap., items: { type: string, format: uuid } }
    CoverageGapInput:
      type: object
      required: [ unitId, positionId, start, end ]
      properties:
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    UnitCoverage:
      type: object
      description: The coverage of a unit's requirements that start on one date.
      required: [ unitId, date, requiredCount, missingCount, gaps ]
      properties:
        unitId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        requiredCount: { type: integer, description: The sum of each position's highest minimum. }
        missingCount: { type: integer, description: The sum of each position's largest gap. }
        gaps: { type: array, items: { $ref: '#/components/schemas/CoverageGap' } }
    UnitCoverageList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnitCoverage' } }
        nextCursor: { type: string, nullable: true }
    ScheduleStatus:
      type: object
      required: [ activeMemberCount, draftCount, lastPublishedDate ]
      properties:
        activeMemberCount: { type: integer }
        draftCount: { type: integer }
        lastPublishedDate:
          description: Null until a shift is published.
          nullable: true
          allOf: [ { $ref: '#/components/schemas/Date' } ]
