paths:
  /organization:
    get:
      operationId: getOrganization
      tags: [ organization ]
      summary: Get the organization with its units, positions and PTO types
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Organization' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateOrganization
      tags: [ organization ]
      summary: Change organization settings
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OrganizationPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Organization' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /organization/setup:
    post:
      operationId: setUpOrganization
      tags: [ organization ]
      summary: Apply the first-run settings, and add the units, positions and PTO types whose names are new
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OrganizationSetup' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Organization' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /units:
    post:
      operationId: createUnit
      tags: [ organization ]
      summary: Create a unit
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UnitInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Unit' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /units/{id}:
    patch:
      operationId: updateUnit
      tags: [ organization ]
      summary: Change, archive or restore a unit
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UnitPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Unit' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteUnit
      tags: [ organization ]
      summary: Delete a unit; 409 record_in_use when a record refers to it
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /positions:
    post:
      operationId: createPosition
      tags: [ organization ]
      summary: Create a position
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PositionInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Position' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /positions/{id}:
    patch:
      operationId: updatePosition
      tags: [ organization ]
      summary: Change, archive or restore a position
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PositionPatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Position' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePosition
      tags: [ organization ]
      summary: Delete a position; 409 record_in_use when a record refers to it
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pto-types:
    post:
      operationId: createPtoType
      tags: [ organization ]
      summary: Create a PTO type
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PtoTypeInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/PtoType' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pto-types/{id}:
    patch:
      operationId: updatePtoType
      tags: [ organization ]
      summary: Change, archive or restore a PTO type
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PtoTypePatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PtoType' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePtoType
      tags: [ organization ]
      summary: Delete a PTO type; 409 record_in_use when a record refers to it
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Geofence:
      type: object
      required: [ lat, lng, radiusM ]
      # PatchGeofence is decoded ignoring case, so an extra "radiusm" would replace the validated radiusM.
      additionalProperties: false
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: number, format: double, minimum: 1, maximum: 100000 }
    PatchGeofence:
      allOf: [ { $ref: '#/components/schemas/Geofence' } ]
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[Geofence]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    CreditRule:
      type: string
      enum: [ assignee, first_scheduled ]
      description: Who is credited with the hours of a swapped or covered shift.
    RankingPolicy:
      type: string
      enum: [ seniority, fewest_extra_hours, longest_since_award ]
    Organization:
      type: object
      required:
        - id
        - code
        - name
        - timeZone
        - allowedNotifyCategories
        - requireLocationForClock
        - geofence
        - clockGraceMin
        - payPeriodStart
        - payPeriodDays
        - isPublicAgency
        - swapCreditRule
        - coverCreditRule
        - rankingPolicy
        - units
        - positions
        - ptoTypes
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        timeZone: { type: string }
        allowedNotifyCategories: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/NotificationCategory' } }
        requireLocationForClock: { type: boolean }
        geofence: { allOf: [ { $ref: '#/components/schemas/Geofence' } ], nullable: true }
        clockGraceMin: { type: integer }
        payPeriodStart: { $ref: '#/components/schemas/Date' }
        payPeriodDays: { type: integer }
        closedPayCalendars:
          type: array
          description: The pay periods of the dates up to the last approved timecard, in date order. payPeriodStart and payPeriodDays apply after them.
          items: { $ref: '#/components/schemas/ClosedPayCalendar' }
          x-go-type-skip-optional-pointer: true
        isPublicAgency: { type: boolean }
        swapCreditRule: { $ref: '#/components/schemas/CreditRule' }
        coverCreditRule: { $ref: '#/components/schemas/CreditRule' }
        rankingPolicy: { $ref: '#/components/schemas/RankingPolicy' }
        units: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        positions: { type: array, items: { $ref: '#/components/schemas/Position' } }
        ptoTypes: { type: array, items: { $ref: '#/components/schemas/PtoType' } }
    OrganizationPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        timeZone: { type: string, minLength: 1, maxLength: 64 }
        allowedNotifyCategories: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/NotificationCategory' } }
        requireLocationForClock: { type: boolean }
        geofence: { $ref: '#/components/schemas/PatchGeofence' }
        clockGraceMin: { type: integer, minimum: 0, maximum: 240 }
        payPeriodStart: { $ref: '#/components/schemas/Date' }
        payPeriodDays: { type: integer, minimum: 1, maximum: 31 }
        isPublicAgency: { type: boolean }
        swapCreditRule: { $ref: '#/components/schemas/CreditRule' }
        coverCreditRule: { $ref: '#/components/schemas/CreditRule' }
        rankingPolicy: { $ref: '#/components/schemas/RankingPolicy' }
    OrganizationSetup:
      type: object
      required: [ adminName, settings, units, positions, ptoTypes ]
      properties:
        adminName: { type: string, minLength: 1, maxLength: 80, description: The caller's displayName. }
        settings: { $ref: '#/components/schemas/OrganizationPatch' }
        units: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/UnitInput' } }
        positions: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/PositionInput' } }
        ptoTypes: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PtoTypeInput' } }
    Unit:
      type: object
      required: [ id, orgId, name, geofence, archived ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        geofence: { allOf: [ { $ref: '#/components/schemas/Geofence' } ], nullable: true }
        archived: { type: boolean }
    UnitInput:
      type: object
      required: [ name ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        geofence: { allOf: [ { $ref: '#/components/schemas/Geofence' } ], nullable: true }
    UnitPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        geofence: { $ref: '#/components/schemas/PatchGeofence' }
        archived: { type: boolean }
    Position:
      type: object
      required: [ id, orgId, name, minRestHours, maxContinuousHours, archived ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        minRestHours: { type: integer, nullable: true }
        maxContinuousHours: { type: integer, nullable: true }
        archived: { type: boolean }
    PositionInput:
      type: object
      required: [ name ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        minRestHours: { type: integer, minimum: 1, maximum: 168, nullable: true }
        maxContinuousHours: { type: integer, minimum: 1, maximum: 168, nullable: true }
    PatchHourLimit:
      type: integer
      minimum: 1
      maximum: 168
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[int]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    PositionPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        minRestHours: { $ref: '#/components/schemas/PatchHourLimit' }
        maxContinuousHours: { $ref: '#/components/schemas/PatchHourLimit' }
        archived: { type: boolean }
    PtoUnit:
      type: string
      enum: [ hours, days ]
    PtoType:
      type: object
      required: [ id, orgId, name, unit, archived ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/PtoUnit' }
        archived: { type: boolean }
    PtoTypeInput:
      type: object
      required: [ name, unit ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        unit: { $ref: '#/components/schemas/PtoUnit' }
    PtoTypePatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        unit: { $ref: '#/components/schemas/PtoUnit' }
        archived: { type: boolean }
