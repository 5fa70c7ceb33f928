paths:
  /rotation-presets:
    get:
      operationId: listRotationPresets
      tags: [ rotations ]
      summary: List the built-in cycles
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RotationPresetList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotation-calendar:
    post:
      operationId: previewRotationCalendar
      tags: [ rotations ]
      summary: Get each crew's calendar and weekly hours under a cycle, without storing it
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RotationCalendarInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RotationCalendar' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotations:
    get:
      operationId: listRotations
      tags: [ rotations ]
      summary: List the rotations, archived ones last; an organization has at most 200
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RotationList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createRotation
      tags: [ rotations ]
      summary: Create a rotation
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RotationInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Rotation' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotations/{id}:
    get:
      operationId: getRotation
      tags: [ rotations ]
      summary: Get a rotation
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Rotation' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateRotation
      tags: [ rotations ]
      summary: Edit, archive or restore a rotation; no generated shift changes
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RotationPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Rotation' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotations/{id}/memberships:
    get:
      operationId: listCrewMemberships
      tags: [ rotations ]
      summary: List the memberships that have not ended, by member name
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: crewId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CrewMembershipList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: addCrewMembers
      tags: [ rotations ]
      summary: Put members on one crew, or spread them over several; repeating the call adds nobody
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CrewMembersInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/CrewMembershipList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /crew-candidates:
    get:
      operationId: listCrewCandidates
      tags: [ rotations ]
      summary: List the active members who are on no crew from a date, by name
      parameters:
        - { name: startDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CrewCandidateList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /crew-memberships/{id}/move-preview:
    post:
      operationId: previewCrewMove
      tags: [ rotations ]
      summary: Get what a move would change
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CrewMoveInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CrewMove' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /crew-memberships/{id}/move:
    post:
      operationId: moveCrewMember
      tags: [ rotations ]
      summary: End a membership and optionally start another, replacing the untouched future shifts
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CrewMoveInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CrewMove' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotations/{id}/generation-preview:
    post:
      operationId: previewGeneration
      tags: [ rotations ]
      summary: Get the counts and conflicts of a generation
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/GenerationInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RotationPlan' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rotations/{id}/generations:
    post:
      operationId: createGeneration
      tags: [ rotations ]
      summary: Start a generation; it writes no shift until it is advanced
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/GenerationInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Generation' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /generations/{id}/advance:
    post:
      operationId: advanceGeneration
      tags: [ rotations ]
      summary: Write the shifts of the next members, up to 25; call it until isComplete, also after a failure
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Generation' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    RotationShiftType:
      type: object
      description: An endTime at or before startTime is on the next day.
      required: [ symbol, startTime, endTime ]
      properties:
        symbol: { type: string, pattern: '^[A-JL-NP-Z]$', maxLength: 1, description: Its letter in a pattern. }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
    Crew:
      type: object
      required: [ id, name, pattern, offsetDays ]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client and unique within the cycle. }
        name: { type: string, minLength: 1, maxLength: 20 }
        pattern:
          type: string
          pattern: '^[A-Z]+$'
          maxLength: 112
          description: One symbol for each day of the cycle. O is a day off and K a Kelly day.
        offsetDays: { type: integer, minimum: 0, maximum: 111, description: The days from anchorDate to the first day of the pattern. }
    RotationCycle:
      type: object
      description: All patterns have the same length, and repeat before and after anchorDate.
      required: [ anchorDate, shiftTypes, crews ]
      properties:
        anchorDate: { $ref: '#/components/schemas/Date' }
        shiftTypes: { type: array, minItems: 1, maxItems: 6, items: { $ref: '#/components/schemas/RotationShiftType' } }
        crews: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/Crew' } }
    RotationPreset:
      type: object
      required: [ id, name, cycle, hoursPerWeek, isContinuous ]
      properties:
        id: { type: string }
        name: { type: string, description: In English. }
        cycle: { $ref: '#/components/schemas/RotationCycle' }
        hoursPerWeek: { type: number, format: double }
        isContinuous: { type: boolean, description: Whether a crew is on duty at every minute. }
    RotationPresetList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RotationPreset' } }
        nextCursor: { type: string, nullable: true }
    RotationCalendarInput:
      type: object
      description: The range has at most 366 dates.
      required: [ cycle, startDate, endDate ]
      properties:
        cycle: { $ref: '#/components/schemas/RotationCycle' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
    CrewCalendar:
      type: object
      required: [ crewId, hoursPerWeek, symbols ]
      properties:
        crewId: { type: string, format: uuid }
        hoursPerWeek: { type: number, format: double }
        symbols: { type: string, description: One symbol for each date from startDate. }
    RotationCalendar:
      type: object
      required: [ startDate, crews, isContinuous ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        crews: { type: array, items: { $ref: '#/components/schemas/CrewCalendar' } }
        isContinuous: { type: boolean, description: Whether a crew is on duty at every minute. }
    RotationInput:
      type: object
      required: [ name, cycle ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        cycle: { $ref: '#/components/schemas/RotationCycle' }
    RotationPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        cycle: { $ref: '#/components/schemas/RotationCycle' }
        archived: { type: boolean, description: Archiving ends each membership after its last generated date. }
    Rotation:
      type: object
      required: [ id, name, cycle, archived, hoursPerWeek, memberCount, memberCountsByCrew, publishedThroughDate, unpublishedMemberCount ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        cycle: { $ref: '#/components/schemas/RotationCycle' }
        archived: { type: boolean }
        hoursPerWeek: { type: number, format: double, description: The mean of the crews. }
        memberCount: { type: integer, description: The memberships without an end date. }
        memberCountsByCrew: { type: object, additionalProperties: { type: integer } }
        publishedThroughDate:
          description: The last generated date of the memberships that have not ended.
          nullable: true
          allOf: [ { $ref: '#/components/schemas/Date' } ]
        unpublishedMemberCount: { type: integer, description: The memberships whose shifts stop short of publishedThroughDate. }
        unfinishedGeneration: { $ref: '#/components/schemas/Generation' }
    RotationList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Rotation' } }
        nextCursor: { type: string, nullable: true }
    CrewMembersInput:
      type: object
      required: [ memberIds, crewIds, startDate ]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 2000, uniqueItems: true, items: { type: string, format: uuid } }
        crewIds:
          type: array
          description: The members of each unit and position are spread evenly over these crews.
          minItems: 1
          maxItems: 30
          uniqueItems: true
          items: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/Date' }
        unitId: { type: string, format: uuid, description: Each member's first unit when absent. }
        positionId: { type: string, format: uuid, description: Each member's first position when absent. }
    CrewMembership:
      type: object
      required: [ id, rotationId, crewId, memberId, memberName, unitId, positionId, startDate, endDate ]
      properties:
        id: { type: string, format: uuid }
        rotationId: { type: string, format: uuid }
        crewId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate:
          description: The last date on the crew.
          nullable: true
          allOf: [ { $ref: '#/components/schemas/Date' } ]
    CrewMembershipList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CrewMembership' } }
        nextCursor: { type: string, nullable: true }
    CrewCandidate:
      type: object
      required: [ id, displayName, unitIds, positionIds ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        unitIds: { type: array, items: { type: string, format: uuid } }
        positionIds: { type: array, items: { type: string, format: uuid } }
    CrewCandidateList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CrewCandidate' } }
        nextCursor: { type: string, nullable: true }
    CrewDestination:
      type: object
      required: [ rotationId, crewId, unitId, positionId ]
      properties:
        rotationId: { type: string, format: uuid }
        crewId: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
    CrewMoveInput:
      type: object
      description: The membership ends on the day before startDate. Without a destination the member joins no other crew.
      required: [ startDate ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        destination: { $ref: '#/components/schemas/CrewDestination' }
    CrewMove:
      type: object
      required: [ plan, approvedTimeOff ]
      properties:
        plan: { $ref: '#/components/schemas/RotationPlan' }
        approvedTimeOff: { type: array, description: The requests to review; a move changes none., items: { $ref: '#/components/schemas/TimeOffRequest' } }
    RotationPlan:
      type: object
      required: [ memberCount, createdShiftCount, removedShiftCount, keptShiftCount, conflictCount, conflicts ]
      properties:
        memberCount: { type: integer, description: The members with a created or removed shift. }
        createdShiftCount: { type: integer, description: Includes the conflicts. }
        removedShiftCount: { type: integer }
        keptShiftCount: { type: integer, description: The future shifts that stay because they changed after their generation. }
        conflictCount: { type: integer, description: The shifts that are created open. }
        conflicts: { type: array, description: The earliest 100., items: { $ref: '#/components/schemas/PlannedShiftConflict' } }
    GenerationMode:
      type: string
      enum: [ extend, replace, withdraw ]
      description: >-
        extend, the default, generates the dates that a membership has not generated.
        replace also brings the untouched future shifts in line with an edited cycle.
        withdraw cancels the untouched future shifts, whose dates can then be generated again.
    GenerationInput:
      type: object
      description: The range has at most 366 dates and ends within two years from today.
      required: [ startDate, endDate ]
      properties:
        id: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        mode: { $ref: '#/components/schemas/GenerationMode' }
    Generation:
      type: object
      required: [ id, mode, startDate, endDate, memberCount, processedMemberCount, createdShiftCount, removedShiftCount, conflictCount, isComplete ]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/GenerationMode' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        memberCount: { type: integer }
        processedMemberCount: { type: integer }
        createdShiftCount: { type: integer }
        removedShiftCount: { type: integer }
        conflictCount: { type: integer }
        isComplete: { type: boolean }
