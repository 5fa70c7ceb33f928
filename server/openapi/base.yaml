openapi: 3.0.3
info:
  title: Turnout API
  version: 1.0.0
  description: Scheduling, timekeeping and payroll hours for shift-based organizations.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [ health ]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Health' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [ health ]
      summary: Report that the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Health' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 200 }
    From:
      name: from
      in: query
      required: true
      description: Inclusive start of the range.
      schema: { type: string, format: date-time }
    To:
      name: to
      in: query
      required: true
      description: Exclusive end of the range.
      schema: { type: string, format: date-time }
  responses:
    ErrorResponse:
      description: 400 malformed, 401 no valid session, 403 not permitted, 404 not found, 409 rule violation, 413 too large, 422 insufficient balance, 429 rate limit, 503 dependency unavailable.
      content:
        application/json: { schema: { $ref: '#/components/schemas/Error' } }
  schemas:
    Error:
      type: object
      required: [ code, reason, params ]
      properties:
        code: { type: string, description: Stable identifier from which a client builds its message. }
        reason: { type: string, description: Technical English. }
        params: { type: object, additionalProperties: true }
    Health:
      type: object
      required: [ status ]
      properties:
        status: { type: string }
    Date:
      type: string
      format: date
      description: A calendar date in the organization's time zone.
      x-go-type: orgtime.Date
      x-go-type-import: { path: turnout/server/internal/orgtime }
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      description: A wall-clock time, HH:MM, in the organization's time zone.
      x-go-type: orgtime.TimeOfDay
    PatchID:
      type: string
      format: uuid
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    PatchInstant:
      type: string
      format: date-time
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[time.Time]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    PatchDate:
      type: string
      format: date
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[orgtime.Date]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    PatchShortText:
      type: string
      maxLength: 40
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[string]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    Language:
      type: string
      enum: [ en, es ]
    NotificationCategory:
      type: string
      enum: [ open_shift, swap, bid, event, pto, message, reminder ]
    RecordType:
      type: string
      enum:
        - organization
        - unit
        - position
        - pto_type
        - member
        - shift
        - schedule
        - bid
        - swap
        - time_off
        - pto_balance
        - accrual_policy
        - punch
        - correction
        - timecard
        - pay_rule
        - payroll_export
        - event
        - message
        - rotation
        - staffing_requirement
        - import
    LiveTopic:
      type: string
      enum:
        - organization
        - members
        - member_shifts
        - organization_shifts
        - open_shifts
        - requests
        - pto
        - timecard
        - events
        - messages
        - notifications
        - preferences
        - session
      description: Names the data that a client should refetch.
    MemberRef:
      type: object
      required: [ id, displayName ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    Decision:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
    HistoryEntry:
      type: object
      description: One audit entry of a record.
      required: [ id, action, actor, reason, isSelfDecision, createdAt ]
      properties:
        id: { type: string, format: uuid }
        action: { type: string, description: For example swap.accepted. }
        actor:
          allOf: [ { $ref: '#/components/schemas/MemberRef' } ]
          nullable: true
          description: Null for a change that the server made.
        reason: { type: string }
        isSelfDecision: { type: boolean }
        createdAt: { type: string, format: date-time }
    ConflictCode:
      type: string
      enum: [ member_inactive, position_not_held, shift_overlap, time_off_overlap ]
    Conflict:
      type: object
      description: A reason that a member cannot take a shift. A 409 carries code as its code and the other fields as its params.
      required: [ code, memberId, memberName ]
      properties:
        code: { $ref: '#/components/schemas/ConflictCode' }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        positionId: { type: string, format: uuid, description: The position that is not held. }
        shiftId: { type: string, format: uuid, description: The overlapping shift. }
        unitId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        date:
          allOf: [ { $ref: '#/components/schemas/Date' } ]
          description: The date of the approved time off.
    WarningCode:
      type: string
      enum: [ short_rest, continuous_hours, overtime, staffing_gap ]
    Warning:
      type: object
      description: A consequence that an approver sees before deciding. It never blocks.
      required: [ code ]
      properties:
        code: { $ref: '#/components/schemas/WarningCode' }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        minutes: { type: integer, description: 'The rest, the continuous work or the added overtime.' }
        limitMinutes: { type: integer }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        missingCount: { type: integer }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
