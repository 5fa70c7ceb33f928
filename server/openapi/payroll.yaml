paths:
  /pay-rules:
    get:
      operationId: listPayRules
      tags: [ payroll ]
      summary: List the pay rules, the default first
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRuleList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createPayRule
      tags: [ payroll ]
      summary: Create a pay rule
      description: An organization can have 200.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayRuleInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRule' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pay-rules/{id}:
    put:
      operationId: updatePayRule
      tags: [ payroll ]
      summary: Replace or archive a pay rule
      description: The change applies to past dates too, and returns for approval each timecard whose figures it alters.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayRuleInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRule' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pay-rules/{id}/members:
    get:
      operationId: listPayRuleMembers
      tags: [ payroll ]
      summary: List by name the active members who have a pay rule today or later
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRuleMemberList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: assignPayRule
      tags: [ payroll ]
      summary: Give members a pay rule from a date on, in place of their assignments of that date and later
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayRuleAssignmentInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRule' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pay-rule-limits:
    get:
      operationId: getPayRuleLimits
      tags: [ payroll ]
      summary: Get the legal threshold of each kind and length of work period, and the comp-time caps
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayRuleLimits' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /overtime:
    get:
      operationId: getOvertime
      tags: [ payroll ]
      summary: Get the regular, overtime and time-off minutes of a member's pay period
      parameters:
        - { $ref: '#/components/parameters/PayPeriod' }
        - { name: memberId, in: query, description: The signed-in member when absent., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Overtime' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /comp-time-election:
    put:
      operationId: electCompTime
      tags: [ payroll ]
      summary: Choose how much own overtime of a pay period to bank
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CompTimeElectionInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Overtime' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timecards:
    get:
      operationId: listTimecards
      tags: [ payroll ]
      summary: List the timecards of an approver's members, those that need attention first
      parameters:
        - { $ref: '#/components/parameters/PayPeriod' }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TeamTimecardList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timecards/approve:
    post:
      operationId: approveTimecard
      tags: [ payroll ]
      summary: Approve one timecard; approving it again changes nothing
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TimecardApprovalInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Overtime' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timecards/approve-clean:
    post:
      operationId: approveCleanTimecards
      tags: [ payroll ]
      summary: Approve every clean timecard of an approver's members
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayPeriodInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TimecardApprovalCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pay-codes:
    get:
      operationId: getPayCodes
      tags: [ payroll ]
      summary: Get the codes that exports use
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayCodes' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updatePayCodes
      tags: [ payroll ]
      summary: Replace the codes that later exports use
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayCodes' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayCodes' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payroll-export-preview:
    get:
      operationId: previewPayrollExport
      tags: [ payroll ]
      summary: Get what exporting a pay period now would hold
      parameters:
        - { $ref: '#/components/parameters/PayPeriod' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayrollExportPreview' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /outdated-pay-periods:
    get:
      operationId: listOutdatedPayPeriods
      tags: [ payroll ]
      summary: List the exported pay periods that have hours which no export holds, oldest first
      description: The list is as of the daily check, which covers two years. An export removes its period at once.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OutdatedPayPeriodList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payroll-exports:
    get:
      operationId: listPayrollExports
      tags: [ payroll ]
      summary: List exports, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayrollExportList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createPayrollExport
      tags: [ payroll ]
      summary: Export the approved timecards of a pay period
      description: A later revision holds only the differences from the earlier ones.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PayrollExportInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayrollExport' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payroll-exports/{id}:
    get:
      operationId: getPayrollExport
      tags: [ payroll ]
      summary: Get an export with the members whom it omits
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PayrollExport' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payroll-exports/{id}/file:
    get:
      operationId: downloadPayrollExport
      tags: [ payroll, raw ]
      summary: Download an export
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: format, in: query, schema: { $ref: '#/components/schemas/TableFormat' } }
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string, format: binary } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  parameters:
    PayPeriod:
      name: period
      in: query
      description: Any date in the pay period; today when absent.
      schema: { $ref: '#/components/schemas/Date' }
  schemas:
    PayRuleKind:
      type: string
      enum: [ weekly, fire, law_enforcement, hospital, exempt ]
      description: The 40-hour week, 7(k) fire, 7(k) law enforcement, hospital 8/80, or no overtime.
    HoursSource:
      type: string
      enum: [ punches, schedule ]
    CompTimeBank:
      type: object
      required: [ ptoTypeId, capHours, isPublicSafety ]
      properties:
        ptoTypeId: { type: string, format: uuid, description: A PTO type that is counted in hours. }
        capHours: { type: integer, minimum: 1, maximum: 10000 }
        isPublicSafety: { type: boolean, description: Allows the higher cap of 29 CFR 553.22. }
    PayRuleInput:
      type: object
      required: [ name, kind, workPeriodDays, workPeriodStart, workPeriodStartTime, hoursSource ]
      properties:
        id: { type: string, format: uuid, description: Ignored by an update. }
        name: { type: string, minLength: 1, maxLength: 80, format: non-blank, pattern: \S }
        kind: { $ref: '#/components/schemas/PayRuleKind' }
        workPeriodDays: { type: integer, minimum: 7, maximum: 28 }
        workPeriodStart: { $ref: '#/components/schemas/Date' }
        workPeriodStartTime: { $ref: '#/components/schemas/TimeOfDay' }
        contractThresholdMinutes: { type: integer, minimum: 1, maximum: 100000, description: At most the legal threshold. }
        hoursSource: { $ref: '#/components/schemas/HoursSource' }
        countsTimeOff: { type: boolean, description: Paid time off counts toward the threshold. }
        compTimeBank: { $ref: '#/components/schemas/CompTimeBank' }
        archived: { type: boolean }
    PayRule:
      type: object
      required: [ id, name, isDefault, kind, workPeriodDays, workPeriodStart, workPeriodStartTime, hoursSource, countsTimeOff, archived ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        isDefault: { type: boolean, description: The rule of every member who has no assignment. }
        kind: { $ref: '#/components/schemas/PayRuleKind' }
        workPeriodDays: { type: integer }
        workPeriodStart: { $ref: '#/components/schemas/Date' }
        workPeriodStartTime: { $ref: '#/components/schemas/TimeOfDay' }
        contractThresholdMinutes: { type: integer }
        thresholdMinutes: { type: integer, description: The threshold in effect. Absent for an exempt rule. }
        dailyThresholdMinutes: { type: integer }
        hoursSource: { $ref: '#/components/schemas/HoursSource' }
        countsTimeOff: { type: boolean }
        compTimeBank: { $ref: '#/components/schemas/CompTimeBank' }
        archived: { type: boolean }
        memberCount: { type: integer, description: Active members who have the rule today or later. Only in the list. }
    PayRuleList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayRule' } }
        nextCursor: { type: string, nullable: true }
    LegalThreshold:
      type: object
      required: [ kind, workPeriodDays ]
      properties:
        kind: { $ref: '#/components/schemas/PayRuleKind' }
        workPeriodDays: { type: integer }
        thresholdMinutes: { type: integer }
        dailyThresholdMinutes: { type: integer }
    PayRuleLimits:
      type: object
      required: [ thresholds, maxCompTimeHours, maxPublicSafetyCompTimeHours ]
      properties:
        thresholds: { type: array, items: { $ref: '#/components/schemas/LegalThreshold' } }
        maxCompTimeHours: { type: integer }
        maxPublicSafetyCompTimeHours: { type: integer }
    PayRuleAssignmentInput:
      type: object
      required: [ startDate, audience ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        audience: { $ref: '#/components/schemas/Audience' }
    PayRuleMember:
      type: object
      description: startDate is absent without an assignment, and endDate unless another rule follows.
      required: [ id, displayName ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
    PayRuleMemberList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayRuleMember' } }
        nextCursor: { type: string, nullable: true }
    PayCategory:
      type: string
      enum: [ regular, overtime, comp_time, time_off ]
      description: comp_time is overtime that is banked, in minutes worked.
    PayLine:
      type: object
      required: [ date, category, minutes ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        category: { $ref: '#/components/schemas/PayCategory' }
        ptoTypeId: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        positionId: { type: string, format: uuid }
        minutes: { type: integer }
    PayTotals:
      type: object
      required: [ regularMinutes, overtimeMinutes, timeOffMinutes ]
      properties:
        regularMinutes: { type: integer, minimum: -1000000000, maximum: 1000000000 }
        overtimeMinutes: { type: integer, minimum: -1000000000, maximum: 1000000000, description: Includes the overtime that is banked. }
        timeOffMinutes: { type: integer, minimum: -1000000000, maximum: 1000000000 }
    CreditSource:
      type: string
      enum: [ punches, schedule, swap ]
      description: swap is a shift that a substitute works.
    WorkPeriodEntry:
      type: object
      required: [ date, start, end, source, isInPayPeriod, regularMinutes, overtimeMinutes, countedMinutes ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/CreditSource' }
        isInPayPeriod: { type: boolean }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        countedMinutes: { type: integer, description: The running total toward the threshold. }
    WorkPeriod:
      type: object
      required: [ start, end, rule, carriedMinutes, timeOffMinutes, countedMinutes, overtimeMinutes, upcomingMinutes, entries ]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        rule: { $ref: '#/components/schemas/PayRule' }
        carriedMinutes: { type: integer, description: Regular minutes in this work period under the member's previous rule. }
        timeOffMinutes: { type: integer, description: Paid time off that counts toward the threshold. }
        countedMinutes: { type: integer, description: Every minute that counts toward the threshold and is not overtime. }
        overtimeMinutes: { type: integer }
        upcomingMinutes: { type: integer, description: Scheduled minutes that are not credited yet. }
        entries: { type: array, items: { $ref: '#/components/schemas/WorkPeriodEntry' } }
    SwappedShift:
      type: object
      required: [ shiftId, start, end, assignee, creditedMember ]
      properties:
        shiftId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        assignee: { $ref: '#/components/schemas/MemberRef' }
        creditedMember: { $ref: '#/components/schemas/MemberRef' }
    CompTime:
      type: object
      required: [ ptoTypeId, capHours, electedMinutes, bankedMinutes, earnedMinutes ]
      properties:
        ptoTypeId: { type: string, format: uuid }
        capHours: { type: integer }
        electedMinutes: { type: integer }
        bankedMinutes: { type: integer, description: The elected overtime that fits under the cap. An estimate until approval. }
        earnedMinutes: { type: number, format: double, description: What bankedMinutes add to the bank. }
    CompTimeElectionInput:
      type: object
      required: [ period, minutes ]
      properties:
        period: { $ref: '#/components/schemas/Date' }
        minutes: { type: integer, minimum: 0, maximum: 60000, description: The most overtime to bank. }
    TimecardStatus:
      type: string
      enum: [ in_progress, empty, pending, approved, changed ]
      description: An empty timecard needs no approval. changed means that the figures differ from those that were approved.
    TimecardIssueCode:
      type: string
      enum: [ unmatched_in, reported_out, pending_correction, worked_time_off, inactive_time_off, no_punches, exception ]
    TimecardIssue:
      type: object
      required: [ code, isBlocking, dates ]
      properties:
        code: { $ref: '#/components/schemas/TimecardIssueCode' }
        isBlocking: { type: boolean }
        dates: { type: array, items: { $ref: '#/components/schemas/Date' } }
    TimecardAction:
      type: string
      enum: [ approve, elect_comp_time ]
    TimecardApproval:
      type: object
      required: [ approver, approvedAt, totals ]
      properties:
        approver: { $ref: '#/components/schemas/MemberRef' }
        approvedAt: { type: string, format: date-time }
        totals: { $ref: '#/components/schemas/PayTotals' }
    Overtime:
      type: object
      required:
        - member
        - periodStart
        - periodEnd
        - rule
        - creditedMinutes
        - regularMinutes
        - overtimeMinutes
        - timeOffMinutes
        - lines
        - workPeriods
        - swappedShifts
        - status
        - issues
        - isExported
        - allowedActions
      properties:
        member: { $ref: '#/components/schemas/MemberRef' }
        periodStart: { $ref: '#/components/schemas/Date' }
        periodEnd: { $ref: '#/components/schemas/Date' }
        rule: { $ref: '#/components/schemas/PayRule' }
        creditedMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer, description: Includes the overtime that is banked. }
        timeOffMinutes: { type: integer }
        lines: { type: array, items: { $ref: '#/components/schemas/PayLine' } }
        workPeriods: { type: array, items: { $ref: '#/components/schemas/WorkPeriod' } }
        swappedShifts: { type: array, items: { $ref: '#/components/schemas/SwappedShift' } }
        compTime: { $ref: '#/components/schemas/CompTime' }
        status: { $ref: '#/components/schemas/TimecardStatus' }
        issues: { type: array, items: { $ref: '#/components/schemas/TimecardIssue' } }
        approval: { $ref: '#/components/schemas/TimecardApproval' }
        isExported: { type: boolean }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/TimecardAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
    TeamTimecard:
      type: object
      required: [ member, totals, status, issues, allowedActions ]
      properties:
        member: { $ref: '#/components/schemas/MemberRef' }
        totals: { $ref: '#/components/schemas/PayTotals' }
        status: { $ref: '#/components/schemas/TimecardStatus' }
        issues: { type: array, items: { $ref: '#/components/schemas/TimecardIssue' } }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/TimecardAction' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
    TimecardCounts:
      type: object
      description: Counts every timecard that matches search, not only those of the page.
      required: [ total, attention, clean, approved ]
      properties:
        total: { type: integer }
        attention: { type: integer }
        clean: { type: integer, description: Clean timecards that the actor can approve now. }
        approved: { type: integer }
    TeamTimecardList:
      type: object
      required: [ periodStart, periodEnd, counts, items, nextCursor ]
      properties:
        periodStart: { $ref: '#/components/schemas/Date' }
        periodEnd: { $ref: '#/components/schemas/Date' }
        counts: { $ref: '#/components/schemas/TimecardCounts' }
        items: { type: array, items: { $ref: '#/components/schemas/TeamTimecard' } }
        nextCursor: { type: string, nullable: true }
    ClosedPayCalendar:
      type: object
      required: [ payPeriodStart, payPeriodDays, endDate ]
      properties:
        payPeriodStart: { $ref: '#/components/schemas/Date' }
        payPeriodDays: { type: integer }
        endDate: { $ref: '#/components/schemas/Date' }
    PayPeriodInput:
      type: object
      required: [ period ]
      properties:
        period: { $ref: '#/components/schemas/Date' }
    TimecardApprovalInput:
      type: object
      description: With expectedTotals, the approval fails unless they are the current totals.
      required: [ period, memberId ]
      properties:
        period: { $ref: '#/components/schemas/Date' }
        memberId: { type: string, format: uuid }
        expectedTotals: { $ref: '#/components/schemas/PayTotals' }
    TimecardApprovalCount:
      type: object
      required: [ count ]
      properties:
        count: { type: integer }
    PayCode:
      type: string
      minLength: 1
      maxLength: 100
      format: non-blank
      pattern: \S
    TimeOffPayCode:
      type: object
      required: [ ptoTypeId, code ]
      properties:
        ptoTypeId: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/PayCode' }
    PayCodes:
      type: object
      description: A PTO type without a code is exported under its name.
      required: [ regular, overtime, compTime, timeOff ]
      properties:
        regular: { $ref: '#/components/schemas/PayCode' }
        overtime: { $ref: '#/components/schemas/PayCode' }
        compTime: { $ref: '#/components/schemas/PayCode' }
        timeOff: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/TimeOffPayCode' } }
    PayrollExportInput:
      type: object
      required: [ period ]
      properties:
        id: { type: string, format: uuid }
        period: { $ref: '#/components/schemas/Date' }
    PayrollExportSummary:
      type: object
      required: [ periodStart, periodEnd, revision, memberCount, omittedCount, totals ]
      properties:
        periodStart: { $ref: '#/components/schemas/Date' }
        periodEnd: { $ref: '#/components/schemas/Date' }
        revision: { type: integer, description: Starts at 1. }
        memberCount: { type: integer }
        omittedCount: { type: integer }
        omittedMembers:
          type: array
          description: Those whose timecard is not approved. Absent in the list.
          items: { $ref: '#/components/schemas/MemberRef' }
        totals: { $ref: '#/components/schemas/PayTotals' }
    PayrollExportPreview:
      type: object
      required: [ summary, unnumberedMembers ]
      properties:
        summary: { $ref: '#/components/schemas/PayrollExportSummary' }
        unnumberedMembers: { type: array, description: Exported members without an employeeNumber., items: { $ref: '#/components/schemas/MemberRef' } }
        blockedReason: { $ref: '#/components/schemas/BlockedReason' }
    PayrollExport:
      type: object
      required: [ id, summary, creator, createdAt ]
      properties:
        id: { type: string, format: uuid }
        summary: { $ref: '#/components/schemas/PayrollExportSummary' }
        creator: { $ref: '#/components/schemas/MemberRef' }
        createdAt: { type: string, format: date-time }
    PayrollExportList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayrollExport' } }
        nextCursor: { type: string, nullable: true }
    OutdatedPayPeriod:
      type: object
      required: [ periodStart ]
      properties:
        periodStart: { $ref: '#/components/schemas/Date' }
    OutdatedPayPeriodList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OutdatedPayPeriod' } }
        nextCursor: { type: string, nullable: true }
