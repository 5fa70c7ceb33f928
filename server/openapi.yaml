# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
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
      tags: [health]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Health'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Health'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /accrual-policies:
    get:
      operationId: listAccrualPolicies
      tags: [accrual]
      summary: List accrual policies by name
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualPolicyList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createAccrualPolicy
      tags: [accrual]
      summary: Create an accrual policy
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AccrualPolicyInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualPolicy'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /accrual-policies/{id}:
    get:
      operationId: getAccrualPolicy
      tags: [accrual]
      summary: Get an accrual policy
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualPolicy'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    put:
      operationId: updateAccrualPolicy
      tags: [accrual]
      summary: Replace the name, tiers and cap from the current pay period on
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AccrualPolicyInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualPolicy'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deleteAccrualPolicy
      tags: [accrual]
      summary: Delete a policy; what it posted stays
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No Content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /accrual-policies/{id}/members:
    get:
      operationId: listAccrualMembers
      tags: [accrual]
      summary: List a policy's active members by name
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualMemberList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: assignAccrualMembers
      tags: [accrual]
      summary: Assign members, replacing their other policy of the same PTO type
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AccrualAssignmentInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AccrualPolicy'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /accrual-policies/{id}/members/{memberId}:
    delete:
      operationId: unassignAccrualMember
      tags: [accrual]
      summary: Remove a member from a policy
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: memberId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: No Content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [audit]
      summary: List the audit log, newest first (admin)
      parameters:
        - name: memberId
          in: query
          description: Keeps the changes that this member made or that concern them.
          schema: {type: string, format: uuid}
        - name: kind
          in: query
          schema: {$ref: '#/components/schemas/AuditKind'}
        - name: startDate
          in: query
          description: Keeps the changes made on or after this date.
          schema: {$ref: '#/components/schemas/Date'}
        - name: endDate
          in: query
          description: Keeps the changes made on or before this date.
          schema: {$ref: '#/components/schemas/Date'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AuditEntryList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/history:
    get:
      operationId: listShiftHistory
      tags: [audit]
      summary: List what happened to a shift, oldest first (approver of its unit)
      description: >-
        Includes the shift's bids, swaps and covers, the time off or deactivation that opened it, the generation or import that created it, and the earlier history of the shift that it was split from. A supervisor does not get its entries as a draft, or the private values of members for whom they do not approve.
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AuditEntryList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/organization:
    get:
      operationId: lookUpOrganization
      tags: [auth]
      summary: Check an organization code before the sign-in page opens
      security: []
      parameters:
        - name: organizationCode
          in: query
          required: true
          schema: {type: string, minLength: 1, maxLength: 64}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/OrganizationLookup'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/sign-in:
    get:
      operationId: getSignInPage
      tags: [auth, raw]
      summary: The page that the app opens in the system browser
      security: []
      parameters:
        - name: organizationCode
          in: query
          description: Without it, the page creates an organization.
          schema: {type: string, minLength: 1, maxLength: 64}
        - {name: codeChallenge, in: query, required: true, schema: {type: string, minLength: 43, maxLength: 43}}
        - {name: state, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 200}}
        - {name: redirectUri, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 500}}
        - {name: language, in: query, schema: {$ref: '#/components/schemas/Language'}}
        - name: appearance
          in: query
          description: Without it, the page follows the browser.
          schema: {type: string, enum: [light, dark]}
      responses:
        '200':
          description: OK
          content:
            text/html: {schema: {type: string}}
        '4XX':
          description: An unknown organizationCode or redirectUri gives a page; a malformed parameter gives JSON.
          content:
            text/html: {schema: {type: string}}
            application/json: {schema: {$ref: '#/components/schemas/Error'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Mail a sign-in code
      description: An address gets 5 codes an hour, and a client network 200 an hour that are not verified.
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/SignInCodeInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SignInChallenge'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Verify a sign-in code and get the redirect to the app
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/SignInVerification'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SignInRedirect'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/token:
    post:
      operationId: exchangeToken
      tags: [auth]
      summary: Exchange the single-use token of the redirect for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/TokenExchange'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SessionToken'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the session
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /me:
    get:
      operationId: getMe
      tags: [auth]
      summary: Get the signed-in member; 404 not_enrolled when the address has none
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Member'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /bids:
    post:
      operationId: createBid
      tags: [bids]
      summary: Bid on an open shift
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/BidInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Bid'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /bids/{id}/award:
    post:
      operationId: awardBid
      tags: [bids]
      summary: Award the shift to this bid
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Bid'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /bids/{id}/reject:
    post:
      operationId: rejectBid
      tags: [bids]
      summary: Reject a bid
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Bid'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /bids/{id}/withdraw:
    post:
      operationId: withdrawBid
      tags: [bids]
      summary: Withdraw an own bid
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Bid'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/bids:
    get:
      operationId: listShiftBids
      tags: [bids]
      summary: List a shift's pending bids in rank order, for its approvers
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/BidList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/awards:
    get:
      operationId: listShiftAwards
      tags: [bids]
      summary: List a shift's awards with their stored rankings, newest first, for its approvers
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AwardList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /calendar-subscription:
    get:
      operationId: getCalendarSubscription
      tags: [calendar]
      summary: Get the state of the member's calendar subscription
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CalendarSubscription'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createCalendarSubscription
      tags: [calendar]
      summary: Create the member's feed address, which revokes the previous one
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/CalendarFeedAddress'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deleteCalendarSubscription
      tags: [calendar]
      summary: Revoke the member's feed address
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/ErrorResponse'}
  /calendar/{id}/{secret}/turnout.ics:
    get:
      operationId: getCalendarFeed
      tags: [calendar, raw]
      summary: Get a member's shifts, approved time off and events as iCalendar
      description: Covers 90 days back and 400 days ahead. The secret in the path is the credential.
      security: []
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: secret, in: path, required: true, schema: {type: string, maxLength: 64}}
      responses:
        '200':
          description: OK
          content:
            text/calendar: {schema: {type: string}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /corrections:
    get:
      operationId: listCorrections
      tags: [corrections]
      summary: List the corrections of a member's pay period, newest first
      parameters:
        - name: period
          in: query
          description: Any date in the period; today when absent.
          schema: {$ref: '#/components/schemas/Date'}
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CorrectionList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createCorrection
      tags: [corrections]
      summary: Request a correction of own punches, or as an approver correct a member's at once
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CorrectionInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Correction'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /corrections/{id}:
    get:
      operationId: getCorrection
      tags: [corrections]
      summary: Get a correction
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Correction'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /corrections/{id}/approve:
    post:
      operationId: approveCorrection
      tags: [corrections]
      summary: Apply a correction, or accept a reported time
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Correction'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /corrections/{id}/deny:
    post:
      operationId: denyCorrection
      tags: [corrections]
      summary: Deny a correction
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Correction'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /corrections/{id}/cancel:
    post:
      operationId: cancelCorrection
      tags: [corrections]
      summary: Cancel an own correction
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Correction'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /staffing-requirements:
    get:
      operationId: listStaffingRequirements
      tags: [coverage]
      summary: List the minimum head counts; an organization has at most 10,000
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/StaffingRequirementList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /staffing-requirements/{id}:
    put:
      operationId: saveStaffingRequirement
      tags: [coverage]
      summary: Create or replace a minimum head count
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/StaffingRequirementInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/StaffingRequirement'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deleteStaffingRequirement
      tags: [coverage]
      summary: Delete a minimum head count
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /coverage:
    get:
      operationId: listCoverage
      tags: [coverage]
      summary: Compare the published schedule with the requirements, for up to 31 dates
      parameters:
        - {name: startDate, in: query, required: true, schema: {$ref: '#/components/schemas/Date'}}
        - {name: endDate, in: query, required: true, schema: {$ref: '#/components/schemas/Date'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/UnitCoverageList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /coverage/open-shifts:
    post:
      operationId: postCoverageGap
      tags: [coverage]
      summary: Post open shifts for the part of a gap that has none; repeating the call posts nothing
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CoverageGapInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /schedule-status:
    get:
      operationId: getScheduleStatus
      tags: [coverage]
      summary: Get how far an admin's setup and published schedule reach
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ScheduleStatus'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /events:
    get:
      operationId: listEvents
      tags: [events]
      summary: List the events of the member's units that intersect a range
      description: The range is at most 400 days. Cancelled events are left out.
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
        - name: allUnits
          in: query
          description: For an admin, includes the events of units that they are not in.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/EventList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createEvent
      tags: [events]
      summary: Create an event
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/EventInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Event'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /events/all:
    get:
      operationId: listAllEvents
      tags: [events]
      summary: List the events of all units for an admin, cancelled ones included
      parameters:
        - name: hasEnded
          in: query
          description: True lists ended events, latest first. Otherwise the list has the others, earliest first.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/EventList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /events/{id}:
    get:
      operationId: getEvent
      tags: [events]
      summary: Get an event
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Event'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    patch:
      operationId: updateEvent
      tags: [events]
      summary: Edit an event
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/EventPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Event'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      tags: [events]
      summary: Cancel an event
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Event'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /imports/members:
    post:
      operationId: importMembers
      tags: [imports, raw]
      summary: Add and update members and their opening balances from a CSV or XLSX file
      description: All or nothing. With problems, a dry run answers 200 and a real run 422 import_has_problems.
      parameters:
        - {name: dryRun, in: query, allowEmptyValue: true, schema: {type: boolean}, description: 'When true or without a value, nothing is written.'}
      requestBody:
        required: true
        content:
          multipart/form-data: {schema: {$ref: '#/components/schemas/ImportUpload'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ImportReport'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /imports/shifts:
    post:
      operationId: importShifts
      tags: [imports, raw]
      summary: Add shifts from a CSV or XLSX file
      description: All or nothing. With problems, a dry run answers 200 and a real run 422 import_has_problems.
      parameters:
        - {name: dryRun, in: query, allowEmptyValue: true, schema: {type: boolean}, description: 'When true or without a value, nothing is written.'}
      requestBody:
        required: true
        content:
          multipart/form-data: {schema: {$ref: '#/components/schemas/ImportUpload'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ImportReport'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /imports/template:
    get:
      operationId: downloadImportTemplate
      tags: [imports, raw]
      summary: Download an example file with the standard columns
      parameters:
        - {name: kind, in: query, required: true, schema: {$ref: '#/components/schemas/ImportKind'}}
        - {name: format, in: query, schema: {$ref: '#/components/schemas/TableFormat'}}
      responses:
        '200':
          description: OK
          content:
            text/csv: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /exports/members:
    get:
      operationId: exportMembers
      tags: [imports, raw]
      summary: Download the active members and their balances in the import's columns
      parameters:
        - {name: format, in: query, schema: {$ref: '#/components/schemas/TableFormat'}}
      responses:
        '200':
          description: OK
          content:
            text/csv: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /exports/shifts:
    get:
      operationId: exportShifts
      tags: [imports, raw]
      summary: Download the published and open shifts that start in a range, in the import's columns
      description: The range has at most 366 days and 50,000 shifts.
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
        - {name: unitId, in: query, schema: {type: string, format: uuid}}
        - {name: format, in: query, schema: {$ref: '#/components/schemas/TableFormat'}}
      responses:
        '200':
          description: OK
          content:
            text/csv: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /requests:
    get:
      operationId: listRequests
      tags: [inbox]
      summary: List one tab of the inbox, waiting items first, each group by its latest change
      parameters:
        - {name: tab, in: query, required: true, schema: {$ref: '#/components/schemas/InboxTab'}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/InboxItemList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /requests/counts:
    get:
      operationId: getRequestCounts
      tags: [inbox]
      summary: Count the items that wait for the signed-in member
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RequestCounts'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /requests/{id}:
    get:
      operationId: getRequestDetail
      tags: [inbox]
      summary: Get a request with its history
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: kind, in: query, required: true, schema: {$ref: '#/components/schemas/RequestKind'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RequestDetail'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members:
    get:
      operationId: listMembers
      tags: [members]
      summary: List members by name
      parameters:
        - name: search
          in: query
          description: Part of a name, ignoring case and accents. For an admin, also of an email or employeeNumber.
          schema: {type: string, maxLength: 80}
        - {name: role, in: query, schema: {$ref: '#/components/schemas/Role'}}
        - {name: unitId, in: query, schema: {type: string, format: uuid}}
        - {name: positionId, in: query, schema: {type: string, format: uuid}}
        - {name: active, in: query, schema: {type: boolean}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MemberList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createMember
      tags: [members]
      summary: Enroll a member
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/MemberInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Member'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members/{id}:
    get:
      operationId: getMember
      tags: [members]
      summary: Get a member
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Member'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    patch:
      operationId: updateMember
      tags: [members]
      summary: Change, deactivate or reactivate a member
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/MemberPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Member'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members/{id}/deactivation:
    get:
      operationId: previewDeactivation
      tags: [members]
      summary: Count what deactivating a member would change
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/DeactivationPreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members/{id}/invite:
    post:
      operationId: inviteMember
      tags: [members]
      summary: Queue an invitation mail; a repeat within 10 minutes queues none
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members/{id}/sign-out:
    post:
      operationId: signOutMember
      tags: [members]
      summary: Revoke every session of a member
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages:
    get:
      operationId: listMessages
      tags: [messages]
      summary: List received messages, newest first
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MessageList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createMessage
      tags: [messages]
      summary: Send a message
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/MessageInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Message'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/sent:
    get:
      operationId: listSentMessages
      tags: [messages]
      summary: List the messages that the member sent, newest first
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MessageList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/unread-count:
    get:
      operationId: countUnreadMessages
      tags: [messages]
      summary: Count the member's unread messages
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MessageCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/recipient-count:
    post:
      operationId: countMessageRecipients
      tags: [messages]
      summary: Count the members that a message to an audience would reach
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/Audience'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MessageCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/{id}:
    get:
      operationId: getMessage
      tags: [messages]
      summary: Get a message that the member sent or received
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Message'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deleteMessage
      tags: [messages]
      summary: Delete a sent message for all of its recipients
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/{id}/recipients:
    get:
      operationId: listMessageRecipients
      tags: [messages]
      summary: List a sent message's recipients by name
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: hasRead, in: query, schema: {type: boolean}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MessageRecipientList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /messages/{id}/read:
    post:
      operationId: markMessageRead
      tags: [messages]
      summary: Mark a message read
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Message'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [messages, raw]
      summary: Upload a file for a message
      description: The file is a PDF, PNG or JPEG of at most 10 MB. It is deleted unless a message uses it within 24 hours. An admin can have 100 unused files.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                id: {type: string, format: uuid, description: Client-generated. Repeating the upload returns the stored attachment.}
                file: {type: string, format: binary}
                fileName: {type: string, maxLength: 1000, description: Replaces the file part's name. It is cut to 60 characters and the extension.}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Attachment'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [messages, raw]
      summary: Download a file that the member uploaded or received
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/pdf: {schema: {type: string, format: binary}}
            image/png: {schema: {type: string, format: binary}}
            image/jpeg: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /prefs:
    get:
      operationId: getPreferences
      tags: [notifications]
      summary: Get the member's notification preferences
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Preferences'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    put:
      operationId: updatePreferences
      tags: [notifications]
      summary: Change the preferences that the body names
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PreferencesInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Preferences'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the member's notifications in their language, newest first
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/NotificationList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      tags: [notifications]
      summary: Count the member's unread notifications
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/UnreadNotificationCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Mark all of the member's notifications read
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Mark a notification read
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /push-tokens:
    post:
      operationId: registerPushToken
      tags: [notifications]
      summary: Attach a phone's push token to this session, taking it from any other
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PushTokenInput'}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /push-tokens/unregister:
    post:
      operationId: unregisterPushToken
      tags: [notifications]
      summary: Remove one of the member's push tokens
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PushTokenRemoval'}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /live:
    get:
      operationId: openLiveUpdates
      tags: [notifications, raw]
      summary: Open the WebSocket of live updates
      description: >-
        The client sends a LiveAuthentication of at most 2,048 bytes within 5 seconds, and then receives LiveMessage values. Close codes: 4401 no valid session, 4429 the member already has 10 sockets, 1009 message too large, 1013 reconnect later.
      security: []
      responses:
        '101': {description: Switching protocols}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /organization:
    get:
      operationId: getOrganization
      tags: [organization]
      summary: Get the organization with its units, positions and PTO types
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Organization'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    patch:
      operationId: updateOrganization
      tags: [organization]
      summary: Change organization settings
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/OrganizationPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Organization'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /organization/setup:
    post:
      operationId: setUpOrganization
      tags: [organization]
      summary: Apply the first-run settings, and add the units, positions and PTO types whose names are new
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/OrganizationSetup'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Organization'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /units:
    post:
      operationId: createUnit
      tags: [organization]
      summary: Create a unit
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/UnitInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Unit'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /units/{id}:
    patch:
      operationId: updateUnit
      tags: [organization]
      summary: Change, archive or restore a unit
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/UnitPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Unit'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deleteUnit
      tags: [organization]
      summary: Delete a unit; 409 record_in_use when a record refers to it
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /positions:
    post:
      operationId: createPosition
      tags: [organization]
      summary: Create a position
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PositionInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Position'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /positions/{id}:
    patch:
      operationId: updatePosition
      tags: [organization]
      summary: Change, archive or restore a position
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PositionPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Position'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deletePosition
      tags: [organization]
      summary: Delete a position; 409 record_in_use when a record refers to it
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pto-types:
    post:
      operationId: createPtoType
      tags: [organization]
      summary: Create a PTO type
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PtoTypeInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/PtoType'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pto-types/{id}:
    patch:
      operationId: updatePtoType
      tags: [organization]
      summary: Change, archive or restore a PTO type
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PtoTypePatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PtoType'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    delete:
      operationId: deletePtoType
      tags: [organization]
      summary: Delete a PTO type; 409 record_in_use when a record refers to it
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pay-rules:
    get:
      operationId: listPayRules
      tags: [payroll]
      summary: List the pay rules, the default first
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRuleList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createPayRule
      tags: [payroll]
      summary: Create a pay rule
      description: An organization can have 200.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayRuleInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRule'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pay-rules/{id}:
    put:
      operationId: updatePayRule
      tags: [payroll]
      summary: Replace or archive a pay rule
      description: The change applies to past dates too, and returns for approval each timecard whose figures it alters.
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayRuleInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRule'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pay-rules/{id}/members:
    get:
      operationId: listPayRuleMembers
      tags: [payroll]
      summary: List by name the active members who have a pay rule today or later
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRuleMemberList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: assignPayRule
      tags: [payroll]
      summary: Give members a pay rule from a date on, in place of their assignments of that date and later
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayRuleAssignmentInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRule'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pay-rule-limits:
    get:
      operationId: getPayRuleLimits
      tags: [payroll]
      summary: Get the legal threshold of each kind and length of work period, and the comp-time caps
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayRuleLimits'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /overtime:
    get:
      operationId: getOvertime
      tags: [payroll]
      summary: Get the regular, overtime and time-off minutes of a member's pay period
      parameters:
        - {$ref: '#/components/parameters/PayPeriod'}
        - {name: memberId, in: query, description: The signed-in member when absent., schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Overtime'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /comp-time-election:
    put:
      operationId: electCompTime
      tags: [payroll]
      summary: Choose how much own overtime of a pay period to bank
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CompTimeElectionInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Overtime'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timecards:
    get:
      operationId: listTimecards
      tags: [payroll]
      summary: List the timecards of an approver's members, those that need attention first
      parameters:
        - {$ref: '#/components/parameters/PayPeriod'}
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TeamTimecardList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timecards/approve:
    post:
      operationId: approveTimecard
      tags: [payroll]
      summary: Approve one timecard; approving it again changes nothing
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/TimecardApprovalInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Overtime'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timecards/approve-clean:
    post:
      operationId: approveCleanTimecards
      tags: [payroll]
      summary: Approve every clean timecard of an approver's members
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayPeriodInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimecardApprovalCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pay-codes:
    get:
      operationId: getPayCodes
      tags: [payroll]
      summary: Get the codes that exports use
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayCodes'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    put:
      operationId: updatePayCodes
      tags: [payroll]
      summary: Replace the codes that later exports use
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayCodes'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayCodes'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /payroll-export-preview:
    get:
      operationId: previewPayrollExport
      tags: [payroll]
      summary: Get what exporting a pay period now would hold
      parameters:
        - {$ref: '#/components/parameters/PayPeriod'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayrollExportPreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /outdated-pay-periods:
    get:
      operationId: listOutdatedPayPeriods
      tags: [payroll]
      summary: List the exported pay periods that have hours which no export holds, oldest first
      description: The list is as of the daily check, which covers two years. An export removes its period at once.
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/OutdatedPayPeriodList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /payroll-exports:
    get:
      operationId: listPayrollExports
      tags: [payroll]
      summary: List exports, newest first
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayrollExportList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createPayrollExport
      tags: [payroll]
      summary: Export the approved timecards of a pay period
      description: A later revision holds only the differences from the earlier ones.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PayrollExportInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayrollExport'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /payroll-exports/{id}:
    get:
      operationId: getPayrollExport
      tags: [payroll]
      summary: Get an export with the members whom it omits
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PayrollExport'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /payroll-exports/{id}/file:
    get:
      operationId: downloadPayrollExport
      tags: [payroll, raw]
      summary: Download an export
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: format, in: query, schema: {$ref: '#/components/schemas/TableFormat'}}
      responses:
        '200':
          description: OK
          content:
            text/csv: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /punches:
    post:
      operationId: createPunch
      tags: [punches]
      summary: Record a punch; a repeated clientId returns the stored punch
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PunchInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Punch'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timecard:
    get:
      operationId: getTimecard
      tags: [punches]
      summary: Get the timecard of a pay period
      parameters:
        - name: period
          in: query
          description: Any date in the period; today when absent.
          schema: {$ref: '#/components/schemas/Date'}
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Timecard'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /clock:
    get:
      operationId: getClockStatus
      tags: [punches]
      summary: Get what a phone needs to run the time clock offline for 14 days
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ClockStatus'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /on-duty:
    get:
      operationId: getOnDuty
      tags: [punches]
      summary: Get the members of the approver's units who are clocked in or have a shift in progress
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/OnDuty'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotation-presets:
    get:
      operationId: listRotationPresets
      tags: [rotations]
      summary: List the built-in cycles
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RotationPresetList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotation-calendar:
    post:
      operationId: previewRotationCalendar
      tags: [rotations]
      summary: Get each crew's calendar and weekly hours under a cycle, without storing it
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/RotationCalendarInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RotationCalendar'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotations:
    get:
      operationId: listRotations
      tags: [rotations]
      summary: List the rotations, archived ones last; an organization has at most 200
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RotationList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createRotation
      tags: [rotations]
      summary: Create a rotation
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/RotationInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Rotation'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotations/{id}:
    get:
      operationId: getRotation
      tags: [rotations]
      summary: Get a rotation
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Rotation'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    patch:
      operationId: updateRotation
      tags: [rotations]
      summary: Edit, archive or restore a rotation; no generated shift changes
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/RotationPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Rotation'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotations/{id}/memberships:
    get:
      operationId: listCrewMemberships
      tags: [rotations]
      summary: List the memberships that have not ended, by member name
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - {name: crewId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CrewMembershipList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: addCrewMembers
      tags: [rotations]
      summary: Put members on one crew, or spread them over several; repeating the call adds nobody
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CrewMembersInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/CrewMembershipList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /crew-candidates:
    get:
      operationId: listCrewCandidates
      tags: [rotations]
      summary: List the active members who are on no crew from a date, by name
      parameters:
        - {name: startDate, in: query, required: true, schema: {$ref: '#/components/schemas/Date'}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CrewCandidateList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /crew-memberships/{id}/move-preview:
    post:
      operationId: previewCrewMove
      tags: [rotations]
      summary: Get what a move would change
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CrewMoveInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CrewMove'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /crew-memberships/{id}/move:
    post:
      operationId: moveCrewMember
      tags: [rotations]
      summary: End a membership and optionally start another, replacing the untouched future shifts
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CrewMoveInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/CrewMove'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotations/{id}/generation-preview:
    post:
      operationId: previewGeneration
      tags: [rotations]
      summary: Get the counts and conflicts of a generation
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/GenerationInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/RotationPlan'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /rotations/{id}/generations:
    post:
      operationId: createGeneration
      tags: [rotations]
      summary: Start a generation; it writes no shift until it is advanced
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/GenerationInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Generation'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /generations/{id}/advance:
    post:
      operationId: advanceGeneration
      tags: [rotations]
      summary: Write the shifts of the next members, up to 25; call it until isComplete, also after a failure
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Generation'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts:
    get:
      operationId: listShifts
      tags: [shifts]
      summary: List the shifts that intersect a range
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
        - {name: assigneeId, in: query, schema: {type: string, format: uuid}}
        - {name: unitId, in: query, schema: {type: string, format: uuid}}
        - {name: positionId, in: query, schema: {type: string, format: uuid}}
        - name: status
          in: query
          description: Published when absent. Only admins see drafts.
          schema: {type: array, maxItems: 4, items: {$ref: '#/components/schemas/ShiftStatus'}}
        - name: includeColleagues
          in: query
          description: Adds colleagues to the member's own shifts. The range is then at most 62 days instead of 400.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createShift
      tags: [shifts]
      summary: Create a shift
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ShiftInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Shift'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/open:
    get:
      operationId: listOpenShifts
      tags: [shifts]
      summary: List the open shifts that have not ended
      parameters:
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/OpenShiftFilter'}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/assignee-options:
    get:
      operationId: listAssigneeOptions
      tags: [shifts]
      summary: List the active members for a prospective or edited shift, the eligible ones first
      parameters:
        - {name: unitId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: positionId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: start, in: query, required: true, schema: {type: string, format: date-time}}
        - {name: end, in: query, required: true, schema: {type: string, format: date-time}}
        - {name: shiftId, in: query, description: The shift that is being edited., schema: {type: string, format: uuid}}
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AssigneeOptionList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/series:
    post:
      operationId: createShiftSeries
      tags: [shifts]
      summary: Create several shifts of a kind, or repeat a shift on weekdays
      description: All of them or none are created, at most 2,000. A repeat with the same shift.id creates nothing.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ShiftSeriesInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/series/preview:
    post:
      operationId: previewShiftSeries
      tags: [shifts]
      summary: Count the shifts of a series and list their conflicts and warnings
      description: When shift.id names a stored shift, the preview is of editing that shift.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ShiftSeriesInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftSeriesPreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/week-copies:
    post:
      operationId: copyWeek
      tags: [shifts]
      summary: Copy the shifts of 7 days to another week
      description: At most 2,000 shifts. A shift that the target week already has is not copied again.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/WeekCopyInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/WeekCopyResult'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/week-copies/preview:
    post:
      operationId: previewWeekCopy
      tags: [shifts]
      summary: Report what copying a week would do
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/WeekCopyInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/WeekCopyResult'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/drafts:
    get:
      operationId: listDrafts
      tags: [shifts]
      summary: List the drafts of any date, 2,000 a page
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/drafts/publish:
    post:
      operationId: publishDrafts
      tags: [shifts]
      summary: Publish drafts, and open those without an assignee
      description: One conflict refuses all of them.
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/DraftSelection'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/drafts/discard:
    post:
      operationId: discardDrafts
      tags: [shifts]
      summary: Cancel drafts, which stay hidden from members
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/DraftSelection'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftCount'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}:
    get:
      operationId: getShift
      tags: [shifts]
      summary: Get a shift with its colleagues
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Shift'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    patch:
      operationId: updateShift
      tags: [shifts]
      summary: Edit, publish, open or cancel a shift
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ShiftPatch'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Shift'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps:
    post:
      operationId: createSwap
      tags: [swaps]
      summary: Offer a swap or request a cover
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/SwapInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/colleague-options:
    get:
      operationId: listSwapColleagueOptions
      tags: [swaps]
      summary: List the colleagues to whom an own shift can be offered, those without a conflict first
      parameters:
        - {name: requesterShiftId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: search, in: query, schema: {type: string, maxLength: 80}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapColleagueOptionList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/shift-options:
    get:
      operationId: listSwapShiftOptions
      tags: [swaps]
      summary: List a member's next 366 shifts, those that are not blocked first
      parameters:
        - {name: assigneeId, in: query, required: true, schema: {type: string, format: uuid}}
        - name: requesterShiftId
          in: query
          description: The own shift that each option would be exchanged for.
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapShiftOptionList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/preview:
    get:
      operationId: previewSwap
      tags: [swaps]
      summary: Tell who would be credited if a request were sent and approved
      parameters:
        - {name: type, in: query, required: true, schema: {$ref: '#/components/schemas/SwapType'}}
        - {name: requesterShiftId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: counterpartId, in: query, schema: {type: string, format: uuid}}
        - {name: counterpartShiftId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapPreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}:
    get:
      operationId: getSwap
      tags: [swaps]
      summary: Get a swap or cover
      description: Readable by its parties, its approvers and, while it is offered to anyone, the eligible members.
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/accept:
    post:
      operationId: acceptSwap
      tags: [swaps]
      summary: Accept as the counterpart
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/decline:
    post:
      operationId: declineSwap
      tags: [swaps]
      summary: Decline as the counterpart
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/hide:
    post:
      operationId: hideSwap
      tags: [swaps]
      summary: Remove a cover that is offered to anyone from the own inbox
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/approve:
    post:
      operationId: approveSwap
      tags: [swaps]
      summary: Approve and exchange the assignees
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/deny:
    post:
      operationId: denySwap
      tags: [swaps]
      summary: Deny as an approver
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /swaps/{id}/cancel:
    post:
      operationId: cancelSwap
      tags: [swaps]
      summary: Cancel as the requester
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/SwapRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pto:
    get:
      operationId: getPto
      tags: [timeoff]
      summary: Get balances and the latest requests
      parameters:
        - name: memberId
          in: query
          description: The signed-in member when absent.
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PtoOverview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pto/ledger:
    get:
      operationId: listPtoLedger
      tags: [timeoff]
      summary: List the changes of one balance, newest first
      parameters:
        - {name: ptoTypeId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, description: The signed-in member when absent., schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/PtoLedgerEntryList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /pto/balances:
    get:
      operationId: listMemberBalances
      tags: [timeoff]
      summary: List the active members by name with their balances
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 80}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/MemberBalancesList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /absences:
    post:
      operationId: recordAbsence
      tags: [timeoff]
      summary: Record the absence of a shift's assignee and open the shift
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AbsenceInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/RecordedAbsence'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /absences/preview:
    post:
      operationId: previewAbsence
      tags: [timeoff]
      summary: Calculate an absence without storing it
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AbsenceInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/AbsencePreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff:
    get:
      operationId: listTimeOff
      tags: [timeoff]
      summary: List a member's requests, latest start date first
      parameters:
        - {name: memberId, in: query, description: The signed-in member when absent., schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequestList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
    post:
      operationId: createTimeOff
      tags: [timeoff]
      summary: Request time off
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/TimeOffInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/preview:
    post:
      operationId: previewTimeOff
      tags: [timeoff]
      summary: Calculate a request without storing it
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/TimeOffInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffPreview'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/days:
    get:
      operationId: listTimeOffDays
      tags: [timeoff]
      summary: List the approved days off that intersect a range, for the schedules
      description: The range is at most 400 days with memberId, and 100 days without.
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffDayList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/{id}:
    get:
      operationId: getTimeOff
      tags: [timeoff]
      summary: Get a request
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/{id}/approve:
    post:
      operationId: approveTimeOff
      tags: [timeoff]
      summary: Approve and open the affected shifts
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/{id}/deny:
    post:
      operationId: denyTimeOff
      tags: [timeoff]
      summary: Deny a request
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /timeoff/{id}/cancel:
    post:
      operationId: cancelTimeOff
      tags: [timeoff]
      summary: Cancel a request and refund its amount
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: false
        content:
          application/json: {schema: {$ref: '#/components/schemas/Decision'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/TimeOffRequest'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /members/{id}/pto-adjustments:
    post:
      operationId: createPtoAdjustment
      tags: [timeoff]
      summary: Add to, subtract from or set a balance
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/PtoAdjustmentInput'}}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/PtoBalance'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/candidates:
    get:
      operationId: listVacancyCandidates
      tags: [vacancies]
      summary: List the members who can work an open shift in rank order, for its approvers
      parameters:
        - {$ref: '#/components/parameters/ID'}
        - name: kind
          in: query
          description: Volunteer when absent.
          schema: {$ref: '#/components/schemas/VacancyAssignmentKind'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
        - name: search
          in: query
          description: Part of a name. Matching members keep their rank.
          schema: {type: string, maxLength: 80}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/VacancyCandidateList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/assign:
    post:
      operationId: assignShift
      tags: [vacancies]
      summary: Assign an open shift to a volunteer, or as a mandatory assignment
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/VacancyAssignmentInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Shift'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/acknowledge:
    post:
      operationId: acknowledgeShift
      tags: [vacancies]
      summary: Acknowledge an own mandatory assignment
      parameters:
        - {$ref: '#/components/parameters/ID'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Shift'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
  /shifts/{id}/split:
    post:
      operationId: splitShift
      tags: [vacancies]
      summary: Split a shift into consecutive parts
      parameters:
        - {$ref: '#/components/parameters/ID'}
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ShiftSplitInput'}}
      responses:
        '200':
          description: Every part, in time order. The first keeps the shift's id.
          content:
            application/json: {schema: {$ref: '#/components/schemas/ShiftList'}}
        default: {$ref: '#/components/responses/ErrorResponse'}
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
      schema: {type: string, format: uuid}
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: {type: string, maxLength: 2000}
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: {type: integer, minimum: 1, maximum: 200}
    From:
      name: from
      in: query
      required: true
      description: Inclusive start of the range.
      schema: {type: string, format: date-time}
    To:
      name: to
      in: query
      required: true
      description: Exclusive end of the range.
      schema: {type: string, format: date-time}
    PayPeriod:
      name: period
      in: query
      description: Any date in the pay period; today when absent.
      schema: {$ref: '#/components/schemas/Date'}
  responses:
    ErrorResponse:
      description: 400 malformed, 401 no valid session, 403 not permitted, 404 not found, 409 rule violation, 413 too large, 422 insufficient balance, 429 rate limit, 503 dependency unavailable.
      content:
        application/json: {schema: {$ref: '#/components/schemas/Error'}}
  schemas:
    Error:
      type: object
      required: [code, reason, params]
      properties:
        code: {type: string, description: Stable identifier from which a client builds its message.}
        reason: {type: string, description: Technical English.}
        params: {type: object, additionalProperties: true}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    Date:
      type: string
      format: date
      description: A calendar date in the organization's time zone.
      x-go-type: orgtime.Date
      x-go-type-import: {path: turnout/server/internal/orgtime}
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
      enum: [en, es]
    NotificationCategory:
      type: string
      enum: [open_shift, swap, bid, event, pto, message, reminder]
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
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
    Decision:
      type: object
      properties:
        reason: {type: string, maxLength: 500}
    HistoryEntry:
      type: object
      description: One audit entry of a record.
      required: [id, action, actor, reason, isSelfDecision, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {type: string, description: For example swap.accepted.}
        actor:
          allOf: [{$ref: '#/components/schemas/MemberRef'}]
          nullable: true
          description: Null for a change that the server made.
        reason: {type: string}
        isSelfDecision: {type: boolean}
        createdAt: {type: string, format: date-time}
    ConflictCode:
      type: string
      enum: [member_inactive, position_not_held, shift_overlap, time_off_overlap]
    Conflict:
      type: object
      description: A reason that a member cannot take a shift. A 409 carries code as its code and the other fields as its params.
      required: [code, memberId, memberName]
      properties:
        code: {$ref: '#/components/schemas/ConflictCode'}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        positionId: {type: string, format: uuid, description: The position that is not held.}
        shiftId: {type: string, format: uuid, description: The overlapping shift.}
        unitId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        date:
          allOf: [{$ref: '#/components/schemas/Date'}]
          description: The date of the approved time off.
    WarningCode:
      type: string
      enum: [short_rest, continuous_hours, overtime, staffing_gap]
    Warning:
      type: object
      description: A consequence that an approver sees before deciding. It never blocks.
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/WarningCode'}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        minutes: {type: integer, description: 'The rest, the continuous work or the added overtime.'}
        limitMinutes: {type: integer}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        missingCount: {type: integer}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
    AccrualTier:
      type: object
      required: [minYears, amount]
      properties:
        minYears: {type: integer, minimum: 0, maximum: 60, description: Completed years of service on the last date of the pay period.}
        amount: {type: number, format: double, minimum: 0, maximum: 1000, description: 'Per pay period, in the unit of the PTO type.'}
    AccrualPolicy:
      type: object
      required: [id, name, ptoTypeId, tiers, cap, memberCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ptoTypeId: {type: string, format: uuid}
        tiers: {type: array, items: {$ref: '#/components/schemas/AccrualTier'}}
        cap: {type: number, format: double, nullable: true}
        memberCount: {type: integer, description: Assigned members who are active.}
    AccrualPolicyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AccrualPolicy'}}
        nextCursor: {type: string, nullable: true}
    AccrualPolicyInput:
      type: object
      required: [name, ptoTypeId, tiers]
      properties:
        id: {type: string, format: uuid, description: Ignored by an update.}
        name: {type: string, minLength: 1, maxLength: 80, format: non-blank, pattern: \S}
        ptoTypeId: {type: string, format: uuid, description: An update cannot change it.}
        tiers: {type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/AccrualTier'}}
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
        all: {type: boolean}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        memberIds: {type: array, maxItems: 5000, items: {type: string, format: uuid}}
    AccrualMember:
      type: object
      required: [id, displayName, serviceYears, amount]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        serviceYears: {type: integer, nullable: true, description: 'Null without a hireDate, which counts as 0 years.'}
        amount: {type: number, format: double, description: The amount of the member's tier in the current pay period.}
    AccrualMemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AccrualMember'}}
        nextCursor: {type: string, nullable: true}
    AuditKind:
      type: string
      enum: [shift, bid, swap, time_off, timecard, payroll, member, communication, setting]
    AuditAction:
      type: string
      description: A record type and a verb. The server stores no other action.
      enum:
        - organization.created
        - organization.updated
        - organization.pay_codes_updated
        - unit.created
        - unit.updated
        - unit.archived
        - unit.restored
        - unit.deleted
        - position.created
        - position.updated
        - position.archived
        - position.restored
        - position.deleted
        - pto_type.created
        - pto_type.updated
        - pto_type.archived
        - pto_type.restored
        - pto_type.deleted
        - member.created
        - member.updated
        - member.deactivated
        - member.reactivated
        - member.invited
        - member.signed_out
        - member.preferences_updated
        - member.calendar_subscribed
        - member.calendar_unsubscribed
        - shift.created
        - shift.updated
        - shift.published
        - shift.unpublished
        - shift.opened
        - shift.assigned
        - shift.awarded
        - shift.acknowledged
        - shift.split
        - shift.cancelled
        - rotation.created
        - rotation.updated
        - rotation.archived
        - rotation.restored
        - rotation.member_added
        - rotation.member_moved
        - rotation.member_removed
        - rotation.generated
        - rotation.regenerated
        - rotation.withdrawn
        - import.completed
        - bid.created
        - bid.withdrawn
        - bid.awarded
        - bid.rejected
        - bid.invalidated
        - swap.created
        - swap.accepted
        - swap.declined
        - swap.approved
        - swap.denied
        - swap.cancelled
        - swap.invalidated
        - swap.expired
        - time_off.requested
        - time_off.recorded
        - time_off.approved
        - time_off.denied
        - time_off.cancelled
        - pto_balance.adjusted
        - accrual_policy.created
        - accrual_policy.updated
        - accrual_policy.deleted
        - accrual_policy.assigned
        - accrual_policy.unassigned
        - accrual_policy.posted
        - correction.requested
        - correction.applied
        - correction.approved
        - correction.denied
        - correction.cancelled
        - correction.superseded
        - timecard.approved
        - timecard.comp_time_elected
        - pay_rule.created
        - pay_rule.updated
        - pay_rule.assigned
        - pay_rule.unassigned
        - payroll_export.created
        - event.created
        - event.updated
        - event.cancelled
        - message.sent
        - message.deleted
        - staffing_requirement.created
        - staffing_requirement.updated
        - staffing_requirement.deleted
    AuditValues:
      type: object
      description: A record's fields under their API names.
      additionalProperties: true
    AuditEntry:
      type: object
      required: [id, action, kind, recordType, recordId, actor, members, oldValues, newValues, names, reason, isSelfDecision, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {$ref: '#/components/schemas/AuditAction'}
        kind: {$ref: '#/components/schemas/AuditKind'}
        recordType: {$ref: '#/components/schemas/RecordType'}
        recordId: {type: string, format: uuid}
        actor:
          allOf: [{$ref: '#/components/schemas/MemberRef'}]
          nullable: true
          description: Null for a change that the server made.
        members:
          type: array
          description: The first 3 of the members whom the change concerns.
          items: {$ref: '#/components/schemas/MemberRef'}
        oldValues: {$ref: '#/components/schemas/AuditValues'}
        newValues: {$ref: '#/components/schemas/AuditValues'}
        names:
          type: object
          description: By id, the latest name of each member and setting that the entry refers to, even a deleted one.
          additionalProperties: {type: string}
        reason: {type: string}
        isSelfDecision: {type: boolean}
        createdAt: {type: string, format: date-time}
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEntry'}}
        nextCursor: {type: string, nullable: true}
    OrganizationLookup:
      type: object
      required: [organizationCode]
      properties:
        organizationCode: {type: string}
    SignInCodeInput:
      type: object
      required: [organizationCode, email, codeChallenge, state, redirectUri]
      properties:
        organizationCode: {type: string, minLength: 1, maxLength: 64}
        email: {type: string, minLength: 3, maxLength: 254}
        codeChallenge: {type: string, minLength: 43, maxLength: 43, description: 'PKCE challenge, method S256.'}
        state: {type: string, minLength: 1, maxLength: 200}
        redirectUri: {type: string, minLength: 1, maxLength: 500}
        createOrganization: {type: boolean}
        language: {$ref: '#/components/schemas/Language'}
    SignInChallenge:
      type: object
      required: [challengeId, expiresAt]
      properties:
        challengeId: {type: string, format: uuid}
        expiresAt: {type: string, format: date-time}
    SignInVerification:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: {type: string, format: uuid}
        code: {type: string, minLength: 1, maxLength: 32}
    SignInRedirect:
      type: object
      required: [redirectUrl]
      properties:
        redirectUrl: {type: string, description: The redirectUri with the query parameters token and state.}
    TokenExchange:
      type: object
      required: [token, codeVerifier]
      properties:
        token: {type: string, minLength: 1, maxLength: 200}
        codeVerifier: {type: string, minLength: 43, maxLength: 128}
    SessionToken:
      type: object
      required: [token, organizationCode, expiresAt]
      properties:
        token: {type: string}
        organizationCode: {type: string}
        expiresAt: {type: string, format: date-time}
    BidAction:
      type: string
      enum: [award, reject, withdraw]
    BidStatus:
      type: string
      enum: [pending, awarded, rejected, withdrawn]
    Bid:
      type: object
      required: [id, shiftId, memberId, memberName, note, createdAt, status, shift, allowedActions]
      properties:
        id: {type: string, format: uuid}
        shiftId: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        note: {type: string}
        createdAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/BidStatus'}
        shift: {$ref: '#/components/schemas/ShiftSummary'}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/BidAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
        rank: {type: integer, description: 'From 1, while the bid can be decided.'}
        rankReason: {$ref: '#/components/schemas/RankReason'}
        bidCount: {type: integer, description: The pending bids that rank counts among.}
        isOutOfOrder:
          type: boolean
          description: For approvers. True when an award would pass over a higher-ranked bidder who has no conflict.
        warnings:
          type: array
          items: {$ref: '#/components/schemas/Warning'}
          description: For approvers, while the bid can be decided.
    BidList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Bid'}}
        nextCursor: {type: string, nullable: true}
    BidInput:
      type: object
      required: [shiftId]
      properties:
        id: {type: string, format: uuid}
        shiftId: {type: string, format: uuid}
        note: {type: string, maxLength: 500}
    RankCriterion:
      type: string
      enum: [seniority, fewest_extra_hours, longest_since_award, longest_since_mandatory]
      description: A RankingPolicy, or the order of the mandatory list.
    RankTieBreak:
      type: string
      enum: [hire_date, bid_time, name]
      description: What separated a member from a neighbor in the ranking who is equal under the criterion.
    RankReason:
      type: object
      description: The figures that a member was ranked by. Only the criterion's own figure is present, and only after an award.
      required: [criterion, hireDate]
      properties:
        criterion: {$ref: '#/components/schemas/RankCriterion'}
        tieBreak: {$ref: '#/components/schemas/RankTieBreak'}
        hireDate: {allOf: [{$ref: '#/components/schemas/Date'}], nullable: true}
        extraMinutes: {type: integer, description: 'Awarded, volunteered and mandatory time dated from January 1.'}
        lastAwardAt: {type: string, format: date-time}
        lastMandatoryAt: {type: string, format: date-time}
    RankingEntry:
      type: object
      required: [rank, memberId, memberName, rankReason, hasBid, hasConflict]
      properties:
        rank: {type: integer}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        rankReason: {$ref: '#/components/schemas/RankReason'}
        hasBid: {type: boolean}
        hasConflict: {type: boolean}
    AwardKind:
      type: string
      enum: [awarded, volunteer, mandatory]
      description: The AssignmentKind that the award gave its shift.
    Award:
      type: object
      required: [id, shiftId, member, approver, kind, ranking, candidateCount, isOutOfOrder, reason, createdAt]
      properties:
        id: {type: string, format: uuid}
        shiftId: {type: string, format: uuid}
        member: {$ref: '#/components/schemas/MemberRef'}
        approver: {$ref: '#/components/schemas/MemberRef'}
        kind: {$ref: '#/components/schemas/AwardKind'}
        ranking:
          type: array
          items: {$ref: '#/components/schemas/RankingEntry'}
          description: As it stood at the award. It holds the first 25 candidates, every bidder and the chosen member.
        candidateCount: {type: integer}
        isOutOfOrder: {type: boolean}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    AwardList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Award'}}
        nextCursor: {type: string, nullable: true}
    CalendarSubscription:
      type: object
      required: [isActive, lastFetchedAt]
      properties:
        isActive: {type: boolean}
        lastFetchedAt: {type: string, format: date-time, nullable: true}
    CalendarFeedAddress:
      type: object
      required: [url]
      properties:
        url: {type: string, description: 'Returned once, because the server keeps only a hash of its secret.'}
    CorrectionType:
      type: string
      enum: [add, change, void, reported_out]
      description: reported_out is the review of a reported "out"; only POST /punches creates it.
    CorrectionStatus:
      type: string
      enum: [pending, approved, denied, cancelled]
    CorrectionAction:
      type: string
      enum: [approve, deny, cancel, correct]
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
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        type: {$ref: '#/components/schemas/CorrectionType'}
        status: {$ref: '#/components/schemas/CorrectionStatus'}
        date: {$ref: '#/components/schemas/Date'}
        punchId: {type: string, format: uuid, nullable: true}
        originalInTime: {type: string, format: date-time, nullable: true}
        originalOutTime: {type: string, format: date-time, nullable: true}
        inTime: {type: string, format: date-time, nullable: true}
        outTime: {type: string, format: date-time, nullable: true}
        reason: {type: string}
        isDirect: {type: boolean, description: An approver made it without a request.}
        approver: {allOf: [{$ref: '#/components/schemas/MemberRef'}], nullable: true}
        decisionReason: {type: string}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/CorrectionAction'}}
    CorrectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Correction'}}
        nextCursor: {type: string, nullable: true}
    CorrectionInput:
      type: object
      description: add takes inTime, outTime or both; an outTime before the inTime is a break inside a pair. change takes punchId and the new times of its pair. void takes punchId and voids its pair.
      required: [type, reason]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid, description: The signed-in member when absent.}
        type: {$ref: '#/components/schemas/CorrectionType'}
        punchId: {type: string, format: uuid, description: Either punch of the pair.}
        inTime: {type: string, format: date-time}
        outTime: {type: string, format: date-time}
        reason: {type: string, minLength: 1, maxLength: 500}
    StaffingRequirementInput:
      type: object
      description: Where requirements of one unit and position overlap, the highest minCount applies.
      required: [unitId, positionId, weekdays, startTime, endTime, minCount]
      properties:
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        weekdays:
          type: array
          description: The days on which the time range starts; 0 is Sunday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: {type: integer, format: int32, minimum: 0, maximum: 6}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        endTime: {$ref: '#/components/schemas/TimeOfDay'}
        minCount: {type: integer, minimum: 1, maximum: 200}
    StaffingRequirement:
      allOf:
        - {$ref: '#/components/schemas/StaffingRequirementInput'}
        - {type: object, required: [id], properties: {id: {type: string, format: uuid}}}
    StaffingRequirementList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffingRequirement'}}
        nextCursor: {type: string, nullable: true}
    CoverageGap:
      type: object
      required: [positionId, start, end, missingCount, openShiftIds]
      properties:
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        missingCount: {type: integer}
        openShiftIds: {type: array, description: The open shifts that span the gap., items: {type: string, format: uuid}}
    CoverageGapInput:
      type: object
      required: [unitId, positionId, start, end]
      properties:
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
    UnitCoverage:
      type: object
      description: The coverage of a unit's requirements that start on one date.
      required: [unitId, date, requiredCount, missingCount, gaps]
      properties:
        unitId: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        requiredCount: {type: integer, description: The sum of each position's highest minimum.}
        missingCount: {type: integer, description: The sum of each position's largest gap.}
        gaps: {type: array, items: {$ref: '#/components/schemas/CoverageGap'}}
    UnitCoverageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UnitCoverage'}}
        nextCursor: {type: string, nullable: true}
    ScheduleStatus:
      type: object
      required: [activeMemberCount, draftCount, lastPublishedDate]
      properties:
        activeMemberCount: {type: integer}
        draftCount: {type: integer}
        lastPublishedDate:
          description: Null until a shift is published.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Date'}]
    Event:
      type: object
      required: [id, orgId, unitIds, title, start, end, location, notes, isCancelled, allowedActions]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        unitIds:
          type: array
          items: {type: string, format: uuid}
          description: Empty means everyone.
        title: {type: string}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        location: {type: string}
        notes: {type: string}
        isCancelled: {type: boolean}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/EventAction'}}
    EventAction:
      type: string
      enum: [edit, cancel]
    EventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Event'}}
        nextCursor: {type: string, nullable: true}
    EventInput:
      type: object
      required: [title, start, end]
      properties:
        id: {type: string, format: uuid}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        title: {type: string, minLength: 1, maxLength: 120, format: non-blank, pattern: '\S'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, description: At most 31 days after start.}
        location: {type: string, maxLength: 200}
        notes: {type: string, maxLength: 2000}
    EventPatch:
      type: object
      properties:
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        title: {type: string, minLength: 1, maxLength: 120, format: non-blank, pattern: '\S'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, description: At most 31 days after start.}
        location: {type: string, maxLength: 200}
        notes: {type: string, maxLength: 2000}
    TableFormat:
      type: string
      description: csv when absent.
      enum: [csv, xlsx]
    ImportKind:
      type: string
      enum: [members, shifts]
    ImportDateOrder:
      type: string
      enum: [month_first, day_first]
    ImportAction:
      type: string
      enum: [add, update, skip]
    ImportField:
      type: string
      description: What a column is read as. employee is an email, an employee number or a name.
      enum:
        - ignored
        - name
        - first_name
        - last_name
        - email
        - employee_number
        - role
        - units
        - positions
        - hire_date
        - phone
        - balance
        - date
        - start
        - end
        - end_date
        - unit
        - position
        - employee
        - notes
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary, description: 'At most 10 MB and 50,000 rows; a workbook unpacks to at most 64 MB.'}
        fileName: {type: string, maxLength: 1000, description: Replaces the file part's name in the audit log. It is cut to 100 characters.}
        sheetName: {type: string, maxLength: 100, description: 'When absent, the visible sheet with the most known column titles.'}
        columns: {type: string, maxLength: 40000, description: A JSON array of ImportColumnOverride.}
        dateOrder:
          allOf: [{$ref: '#/components/schemas/ImportDateOrder'}]
          description: Applies when no date of the file settles the order.
        sendInvitations: {type: boolean, description: Mails the organization code to the members that are added.}
        saveAsDrafts: {type: boolean, description: Adds the shifts as drafts.}
    ImportColumnOverride:
      type: object
      required: [index, field]
      properties:
        index: {type: integer, minimum: 0, maximum: 255}
        field: {$ref: '#/components/schemas/ImportField'}
        ptoTypeId: {type: string, format: uuid, description: 'For balance. When absent, the title names the PTO type.'}
    ImportColumn:
      type: object
      required: [index, title, example, field]
      properties:
        index: {type: integer}
        title: {type: string}
        example: {type: string, description: The first value of the column.}
        field: {$ref: '#/components/schemas/ImportField'}
        ptoTypeId: {type: string, format: uuid, description: Absent for a balance whose PTO type is new.}
        ptoTypeName: {type: string}
    ImportProblem:
      type: object
      required: [code, reason, params, value]
      properties:
        rowNumber: {type: integer, description: As a spreadsheet shows it. Absent for a problem of a whole column or file.}
        columnIndex: {type: integer}
        columnTitle: {type: string}
        value: {type: string, description: The first 100 characters of the cell.}
        code: {type: string}
        reason: {type: string}
        params: {type: object, additionalProperties: true}
    ImportDateQuestion:
      type: object
      description: A date of a file that does not settle its date order, with both readings.
      required: [value, monthFirstDate, dayFirstDate]
      properties:
        value: {type: string}
        monthFirstDate: {$ref: '#/components/schemas/Date'}
        dayFirstDate: {$ref: '#/components/schemas/Date'}
    ImportBalance:
      type: object
      required: [ptoTypeName, unit, amount]
      properties:
        ptoTypeName: {type: string}
        unit: {$ref: '#/components/schemas/PtoUnit'}
        amount: {type: number, format: double}
    ImportMember:
      type: object
      required: [displayName, email, role, unitNames, positionNames, balances]
      properties:
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        employeeNumber: {type: string}
        phone: {type: string}
        hireDate: {$ref: '#/components/schemas/Date'}
        unitNames: {type: array, items: {type: string}}
        positionNames: {type: array, items: {type: string}}
        balances: {type: array, items: {$ref: '#/components/schemas/ImportBalance'}, description: The balances that the row sets.}
    ImportShift:
      type: object
      required: [start, end, unitName, positionName, notes]
      properties:
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        unitName: {type: string}
        positionName: {type: string}
        assigneeName: {type: string}
        notes: {type: string}
    ImportRow:
      type: object
      description: A member or a shift as it is after the import.
      required: [rowNumber, action, changedFields]
      properties:
        rowNumber: {type: integer}
        action: {$ref: '#/components/schemas/ImportAction'}
        changedFields: {type: array, items: {$ref: '#/components/schemas/ImportField'}, description: Empty unless action is update.}
        member: {$ref: '#/components/schemas/ImportMember'}
        shift: {$ref: '#/components/schemas/ImportShift'}
    ImportReport:
      type: object
      required:
        - sheetName
        - sheetNames
        - hasGuessedEncoding
        - columns
        - availableFields
        - addCount
        - updateCount
        - skipCount
        - keptBalanceCount
        - invitationCount
        - sampleRows
        - newUnitNames
        - newPositionNames
        - newPtoTypeNames
        - problemCount
        - problems
      properties:
        sheetName: {type: string, description: Empty for CSV.}
        sheetNames: {type: array, items: {type: string}, description: The visible sheets that hold a table.}
        hasGuessedEncoding: {type: boolean, description: 'The CSV file is neither ASCII nor Unicode, so its accented letters can be wrong.'}
        columns: {type: array, items: {$ref: '#/components/schemas/ImportColumn'}}
        availableFields: {type: array, items: {$ref: '#/components/schemas/ImportField'}}
        dateQuestion: {$ref: '#/components/schemas/ImportDateQuestion'}
        addCount: {type: integer, description: A row with a problem is in none of the three counts.}
        updateCount: {type: integer}
        skipCount: {type: integer}
        keptBalanceCount: {type: integer, description: Balances that differ from the file and stay because they have entries other than imports.}
        invitationCount: {type: integer}
        sampleRows: {type: array, items: {$ref: '#/components/schemas/ImportRow'}, description: The first 20 rows of each action.}
        newUnitNames: {type: array, items: {type: string}}
        newPositionNames: {type: array, items: {type: string}}
        newPtoTypeNames: {type: array, items: {type: string}}
        problemCount: {type: integer}
        problems: {type: array, items: {$ref: '#/components/schemas/ImportProblem'}, description: 'At most 200, in row order.'}
    InboxTab:
      type: string
      enum: [mine, to_me, to_approve]
    RequestKind:
      type: string
      enum: [swap, bid, time_off, correction]
    InboxItemKind:
      type: string
      enum: [swap, bid, time_off, correction, bid_group]
    BidGroup:
      type: object
      description: The pending bids on one shift that the approver may decide.
      required: [shift, bidCount]
      properties:
        shift: {$ref: '#/components/schemas/ShiftSummary'}
        bidCount: {type: integer}
    InboxItem:
      type: object
      description: Has the one optional field that kind names.
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/InboxItemKind'}
        id: {type: string, format: uuid, description: "The request's id, or the shift's for a bid group."}
        isWaiting:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: In a list, true for an own request that is pending and for an item that awaits the member's action.
        swap: {$ref: '#/components/schemas/SwapRequest'}
        bid: {$ref: '#/components/schemas/Bid'}
        bidGroup: {$ref: '#/components/schemas/BidGroup'}
        timeOff: {$ref: '#/components/schemas/TimeOffRequest'}
        correction: {$ref: '#/components/schemas/Correction'}
    InboxItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/InboxItem'}}
        nextCursor: {type: string, nullable: true}
    RequestCounts:
      type: object
      required: [toMe, toApprove]
      properties:
        toMe: {type: integer}
        toApprove: {type: integer, description: The bids on one shift count once.}
    RequestDetail:
      type: object
      required: [item, history]
      properties:
        item: {$ref: '#/components/schemas/InboxItem'}
        history: {type: array, items: {$ref: '#/components/schemas/HistoryEntry'}, description: Oldest first.}
    Role:
      type: string
      enum: [worker, supervisor, admin]
    Member:
      type: object
      description: The optional fields go only to the member and their approvers.
      required: [id, orgId, displayName, role, unitIds, positionIds, active]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        unitIds: {type: array, items: {type: string, format: uuid}}
        positionIds: {type: array, items: {type: string, format: uuid}}
        active: {type: boolean}
        authSubject: {type: string}
        email: {type: string}
        phone: {type: string}
        employeeNumber: {type: string}
        hireDate: {$ref: '#/components/schemas/Date'}
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Member'}}
        nextCursor: {type: string, nullable: true}
    MemberInput:
      type: object
      required: [email, displayName]
      properties:
        id: {type: string, format: uuid}
        email: {type: string, minLength: 3, maxLength: 254}
        displayName: {type: string, minLength: 1, maxLength: 80}
        role: {$ref: '#/components/schemas/Role'}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        positionIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        active: {type: boolean}
        phone: {type: string, maxLength: 40, nullable: true}
        employeeNumber: {type: string, maxLength: 40, nullable: true}
        hireDate: {allOf: [{$ref: '#/components/schemas/Date'}], nullable: true}
        sendInvitation: {type: boolean}
    MemberPatch:
      type: object
      properties:
        email: {type: string, minLength: 3, maxLength: 254}
        displayName: {type: string, minLength: 1, maxLength: 80}
        role: {$ref: '#/components/schemas/Role'}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        positionIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        active: {type: boolean}
        phone: {$ref: '#/components/schemas/PatchShortText'}
        employeeNumber: {$ref: '#/components/schemas/PatchShortText'}
        hireDate: {$ref: '#/components/schemas/PatchDate'}
        reason: {type: string, maxLength: 500, description: Stored in the audit log.}
    DeactivationPreview:
      type: object
      required: [isLastAdmin, hasShiftInProgress, futureShiftCount, draftCount, bidCount, swapCount, timeOffCount, approvedTimeOffCount]
      properties:
        isLastAdmin: {type: boolean, description: The deactivation would be refused.}
        hasShiftInProgress: {type: boolean, description: The rest of that shift would open.}
        futureShiftCount: {type: integer, description: Published shifts that would open.}
        draftCount: {type: integer, description: Drafts that would lose their assignee.}
        bidCount: {type: integer}
        swapCount: {type: integer}
        timeOffCount: {type: integer}
        approvedTimeOffCount: {type: integer, description: Approved paid time off that has not ended. It would be kept.}
    Audience:
      type: object
      description: Everyone, or the members of unitIds together with memberIds. A recipient sees only their own id in memberIds.
      properties:
        all: {type: boolean}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
        memberIds: {type: array, maxItems: 2000, items: {type: string, format: uuid}}
    Message:
      type: object
      required: [id, orgId, senderId, senderName, audience, subject, body, sentAt, readBy, recipientCount, attachments, allowedActions]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        senderId: {type: string, format: uuid}
        senderName: {type: string}
        audience: {$ref: '#/components/schemas/Audience'}
        subject: {type: string}
        body: {type: string}
        sentAt: {type: string, format: date-time}
        readBy:
          type: object
          description: The member's own read time, by member id. The sender gets the others from /messages/{id}/recipients.
          additionalProperties: {type: string, format: date-time}
        recipientCount: {type: integer}
        readCount: {type: integer, description: For the sender only.}
        attachments: {type: array, items: {$ref: '#/components/schemas/Attachment'}}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/MessageAction'}}
    MessageAction:
      type: string
      enum: [mark_read, list_recipients, delete]
      description: A message is unread exactly while it has mark_read.
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {type: string, nullable: true}
    MessageInput:
      type: object
      required: [audience, subject, body]
      properties:
        id: {type: string, format: uuid}
        audience: {$ref: '#/components/schemas/Audience'}
        subject: {type: string, minLength: 1, maxLength: 200, format: non-blank, pattern: '\S'}
        body: {type: string, minLength: 1, maxLength: 10000, format: non-blank, pattern: '\S'}
        attachmentIds: {type: array, maxItems: 5, uniqueItems: true, items: {type: string, format: uuid}}
    MessageCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    MessageRecipient:
      type: object
      required: [id, displayName, readAt]
      properties:
        id: {type: string, format: uuid, description: The member's id.}
        displayName: {type: string}
        readAt: {type: string, format: date-time, nullable: true}
    MessageRecipientList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MessageRecipient'}}
        nextCursor: {type: string, nullable: true}
    Attachment:
      type: object
      required: [id, fileName, contentType, sizeBytes]
      properties:
        id: {type: string, format: uuid}
        fileName: {type: string}
        contentType: {type: string}
        sizeBytes: {type: integer, format: int64}
    ReminderOffset:
      type: integer
      description: Minutes before the shift; 0 is off.
      enum: [0, 15, 30, 60, 120]
    Preferences:
      type: object
      required: [memberId, categories, reminderOffsetMin, pushTokens, language, uses24HourClock]
      properties:
        memberId: {type: string, format: uuid}
        categories:
          type: object
          description: Keyed by NotificationCategory.
          additionalProperties: {type: boolean}
        reminderOffsetMin: {$ref: '#/components/schemas/ReminderOffset'}
        pushTokens: {type: array, items: {type: string}}
        language: {$ref: '#/components/schemas/Language'}
        uses24HourClock: {type: boolean, description: The format of times in notifications.}
    PreferencesInput:
      type: object
      properties:
        categories:
          type: object
          maxProperties: 7
          description: Keyed by NotificationCategory.
          additionalProperties: {type: boolean}
        reminderOffsetMin: {$ref: '#/components/schemas/ReminderOffset'}
        language: {$ref: '#/components/schemas/Language'}
        uses24HourClock: {type: boolean, description: The format of times in notifications.}
    Notification:
      type: object
      required: [id, category, title, body, recordType, recordId, createdAt, readAt]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/NotificationCategory'}
        title: {type: string}
        body: {type: string}
        recordType: {$ref: '#/components/schemas/RecordType'}
        recordId: {type: string, format: uuid, nullable: true, description: Null in a summary of several records.}
        createdAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time, nullable: true}
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true}
    UnreadNotificationCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    PushPlatform:
      type: string
      enum: [ios, android]
    PushToken:
      type: string
      description: The device token of APNs or FCM.
      pattern: ^[!-~]+$
      maxLength: 1024
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: {$ref: '#/components/schemas/PushToken'}
        platform: {$ref: '#/components/schemas/PushPlatform'}
    PushTokenRemoval:
      type: object
      required: [token]
      properties:
        token: {$ref: '#/components/schemas/PushToken'}
    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: {type: string, description: The session token.}
    LiveMessageType:
      type: string
      description: After ready, a client refetches what it shows. A heartbeat comes every 25 seconds.
      enum: [ready, update, heartbeat]
    LiveMessage:
      type: object
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/LiveMessageType'}
        topic: {$ref: '#/components/schemas/LiveTopic'}
    Geofence:
      type: object
      required: [lat, lng, radiusM]
      # PatchGeofence is decoded ignoring case, so an extra "radiusm" would replace the validated radiusM.
      additionalProperties: false
      properties:
        lat: {type: number, format: double, minimum: -90, maximum: 90}
        lng: {type: number, format: double, minimum: -180, maximum: 180}
        radiusM: {type: number, format: double, minimum: 1, maximum: 100000}
    PatchGeofence:
      allOf: [{$ref: '#/components/schemas/Geofence'}]
      nullable: true
      description: In a PATCH body, an absent field keeps its value and null clears it.
      x-go-type: nullable.Nullable[Geofence]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
    CreditRule:
      type: string
      enum: [assignee, first_scheduled]
      description: Who is credited with the hours of a swapped or covered shift.
    RankingPolicy:
      type: string
      enum: [seniority, fewest_extra_hours, longest_since_award]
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
        id: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        timeZone: {type: string}
        allowedNotifyCategories: {type: array, maxItems: 7, items: {$ref: '#/components/schemas/NotificationCategory'}}
        requireLocationForClock: {type: boolean}
        geofence: {allOf: [{$ref: '#/components/schemas/Geofence'}], nullable: true}
        clockGraceMin: {type: integer}
        payPeriodStart: {$ref: '#/components/schemas/Date'}
        payPeriodDays: {type: integer}
        closedPayCalendars:
          type: array
          description: The pay periods of the dates up to the last approved timecard, in date order. payPeriodStart and payPeriodDays apply after them.
          items: {$ref: '#/components/schemas/ClosedPayCalendar'}
          x-go-type-skip-optional-pointer: true
        isPublicAgency: {type: boolean}
        swapCreditRule: {$ref: '#/components/schemas/CreditRule'}
        coverCreditRule: {$ref: '#/components/schemas/CreditRule'}
        rankingPolicy: {$ref: '#/components/schemas/RankingPolicy'}
        units: {type: array, items: {$ref: '#/components/schemas/Unit'}}
        positions: {type: array, items: {$ref: '#/components/schemas/Position'}}
        ptoTypes: {type: array, items: {$ref: '#/components/schemas/PtoType'}}
    OrganizationPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        allowedNotifyCategories: {type: array, maxItems: 7, items: {$ref: '#/components/schemas/NotificationCategory'}}
        requireLocationForClock: {type: boolean}
        geofence: {$ref: '#/components/schemas/PatchGeofence'}
        clockGraceMin: {type: integer, minimum: 0, maximum: 240}
        payPeriodStart: {$ref: '#/components/schemas/Date'}
        payPeriodDays: {type: integer, minimum: 1, maximum: 31}
        isPublicAgency: {type: boolean}
        swapCreditRule: {$ref: '#/components/schemas/CreditRule'}
        coverCreditRule: {$ref: '#/components/schemas/CreditRule'}
        rankingPolicy: {$ref: '#/components/schemas/RankingPolicy'}
    OrganizationSetup:
      type: object
      required: [adminName, settings, units, positions, ptoTypes]
      properties:
        adminName: {type: string, minLength: 1, maxLength: 80, description: The caller's displayName.}
        settings: {$ref: '#/components/schemas/OrganizationPatch'}
        units: {type: array, minItems: 1, maxItems: 200, items: {$ref: '#/components/schemas/UnitInput'}}
        positions: {type: array, minItems: 1, maxItems: 200, items: {$ref: '#/components/schemas/PositionInput'}}
        ptoTypes: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/PtoTypeInput'}}
    Unit:
      type: object
      required: [id, orgId, name, geofence, archived]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        geofence: {allOf: [{$ref: '#/components/schemas/Geofence'}], nullable: true}
        archived: {type: boolean}
    UnitInput:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 80}
        geofence: {allOf: [{$ref: '#/components/schemas/Geofence'}], nullable: true}
    UnitPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        geofence: {$ref: '#/components/schemas/PatchGeofence'}
        archived: {type: boolean}
    Position:
      type: object
      required: [id, orgId, name, minRestHours, maxContinuousHours, archived]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        minRestHours: {type: integer, nullable: true}
        maxContinuousHours: {type: integer, nullable: true}
        archived: {type: boolean}
    PositionInput:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 80}
        minRestHours: {type: integer, minimum: 1, maximum: 168, nullable: true}
        maxContinuousHours: {type: integer, minimum: 1, maximum: 168, nullable: true}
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
        name: {type: string, minLength: 1, maxLength: 80}
        minRestHours: {$ref: '#/components/schemas/PatchHourLimit'}
        maxContinuousHours: {$ref: '#/components/schemas/PatchHourLimit'}
        archived: {type: boolean}
    PtoUnit:
      type: string
      enum: [hours, days]
    PtoType:
      type: object
      required: [id, orgId, name, unit, archived]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        unit: {$ref: '#/components/schemas/PtoUnit'}
        archived: {type: boolean}
    PtoTypeInput:
      type: object
      required: [name, unit]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 80}
        unit: {$ref: '#/components/schemas/PtoUnit'}
    PtoTypePatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        unit: {$ref: '#/components/schemas/PtoUnit'}
        archived: {type: boolean}
    PayRuleKind:
      type: string
      enum: [weekly, fire, law_enforcement, hospital, exempt]
      description: The 40-hour week, 7(k) fire, 7(k) law enforcement, hospital 8/80, or no overtime.
    HoursSource:
      type: string
      enum: [punches, schedule]
    CompTimeBank:
      type: object
      required: [ptoTypeId, capHours, isPublicSafety]
      properties:
        ptoTypeId: {type: string, format: uuid, description: A PTO type that is counted in hours.}
        capHours: {type: integer, minimum: 1, maximum: 10000}
        isPublicSafety: {type: boolean, description: Allows the higher cap of 29 CFR 553.22.}
    PayRuleInput:
      type: object
      required: [name, kind, workPeriodDays, workPeriodStart, workPeriodStartTime, hoursSource]
      properties:
        id: {type: string, format: uuid, description: Ignored by an update.}
        name: {type: string, minLength: 1, maxLength: 80, format: non-blank, pattern: \S}
        kind: {$ref: '#/components/schemas/PayRuleKind'}
        workPeriodDays: {type: integer, minimum: 7, maximum: 28}
        workPeriodStart: {$ref: '#/components/schemas/Date'}
        workPeriodStartTime: {$ref: '#/components/schemas/TimeOfDay'}
        contractThresholdMinutes: {type: integer, minimum: 1, maximum: 100000, description: At most the legal threshold.}
        hoursSource: {$ref: '#/components/schemas/HoursSource'}
        countsTimeOff: {type: boolean, description: Paid time off counts toward the threshold.}
        compTimeBank: {$ref: '#/components/schemas/CompTimeBank'}
        archived: {type: boolean}
    PayRule:
      type: object
      required: [id, name, isDefault, kind, workPeriodDays, workPeriodStart, workPeriodStartTime, hoursSource, countsTimeOff, archived]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        isDefault: {type: boolean, description: The rule of every member who has no assignment.}
        kind: {$ref: '#/components/schemas/PayRuleKind'}
        workPeriodDays: {type: integer}
        workPeriodStart: {$ref: '#/components/schemas/Date'}
        workPeriodStartTime: {$ref: '#/components/schemas/TimeOfDay'}
        contractThresholdMinutes: {type: integer}
        thresholdMinutes: {type: integer, description: The threshold in effect. Absent for an exempt rule.}
        dailyThresholdMinutes: {type: integer}
        hoursSource: {$ref: '#/components/schemas/HoursSource'}
        countsTimeOff: {type: boolean}
        compTimeBank: {$ref: '#/components/schemas/CompTimeBank'}
        archived: {type: boolean}
        memberCount: {type: integer, description: Active members who have the rule today or later. Only in the list.}
    PayRuleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayRule'}}
        nextCursor: {type: string, nullable: true}
    LegalThreshold:
      type: object
      required: [kind, workPeriodDays]
      properties:
        kind: {$ref: '#/components/schemas/PayRuleKind'}
        workPeriodDays: {type: integer}
        thresholdMinutes: {type: integer}
        dailyThresholdMinutes: {type: integer}
    PayRuleLimits:
      type: object
      required: [thresholds, maxCompTimeHours, maxPublicSafetyCompTimeHours]
      properties:
        thresholds: {type: array, items: {$ref: '#/components/schemas/LegalThreshold'}}
        maxCompTimeHours: {type: integer}
        maxPublicSafetyCompTimeHours: {type: integer}
    PayRuleAssignmentInput:
      type: object
      required: [startDate, audience]
      properties:
        startDate: {$ref: '#/components/schemas/Date'}
        audience: {$ref: '#/components/schemas/Audience'}
    PayRuleMember:
      type: object
      description: startDate is absent without an assignment, and endDate unless another rule follows.
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
    PayRuleMemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayRuleMember'}}
        nextCursor: {type: string, nullable: true}
    PayCategory:
      type: string
      enum: [regular, overtime, comp_time, time_off]
      description: comp_time is overtime that is banked, in minutes worked.
    PayLine:
      type: object
      required: [date, category, minutes]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        category: {$ref: '#/components/schemas/PayCategory'}
        ptoTypeId: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        minutes: {type: integer}
    PayTotals:
      type: object
      required: [regularMinutes, overtimeMinutes, timeOffMinutes]
      properties:
        regularMinutes: {type: integer, minimum: -1000000000, maximum: 1000000000}
        overtimeMinutes: {type: integer, minimum: -1000000000, maximum: 1000000000, description: Includes the overtime that is banked.}
        timeOffMinutes: {type: integer, minimum: -1000000000, maximum: 1000000000}
    CreditSource:
      type: string
      enum: [punches, schedule, swap]
      description: swap is a shift that a substitute works.
    WorkPeriodEntry:
      type: object
      required: [date, start, end, source, isInPayPeriod, regularMinutes, overtimeMinutes, countedMinutes]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        source: {$ref: '#/components/schemas/CreditSource'}
        isInPayPeriod: {type: boolean}
        regularMinutes: {type: integer}
        overtimeMinutes: {type: integer}
        countedMinutes: {type: integer, description: The running total toward the threshold.}
    WorkPeriod:
      type: object
      required: [start, end, rule, carriedMinutes, timeOffMinutes, countedMinutes, overtimeMinutes, upcomingMinutes, entries]
      properties:
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        rule: {$ref: '#/components/schemas/PayRule'}
        carriedMinutes: {type: integer, description: Regular minutes in this work period under the member's previous rule.}
        timeOffMinutes: {type: integer, description: Paid time off that counts toward the threshold.}
        countedMinutes: {type: integer, description: Every minute that counts toward the threshold and is not overtime.}
        overtimeMinutes: {type: integer}
        upcomingMinutes: {type: integer, description: Scheduled minutes that are not credited yet.}
        entries: {type: array, items: {$ref: '#/components/schemas/WorkPeriodEntry'}}
    SwappedShift:
      type: object
      required: [shiftId, start, end, assignee, creditedMember]
      properties:
        shiftId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        assignee: {$ref: '#/components/schemas/MemberRef'}
        creditedMember: {$ref: '#/components/schemas/MemberRef'}
    CompTime:
      type: object
      required: [ptoTypeId, capHours, electedMinutes, bankedMinutes, earnedMinutes]
      properties:
        ptoTypeId: {type: string, format: uuid}
        capHours: {type: integer}
        electedMinutes: {type: integer}
        bankedMinutes: {type: integer, description: The elected overtime that fits under the cap. An estimate until approval.}
        earnedMinutes: {type: number, format: double, description: What bankedMinutes add to the bank.}
    CompTimeElectionInput:
      type: object
      required: [period, minutes]
      properties:
        period: {$ref: '#/components/schemas/Date'}
        minutes: {type: integer, minimum: 0, maximum: 60000, description: The most overtime to bank.}
    TimecardStatus:
      type: string
      enum: [in_progress, empty, pending, approved, changed]
      description: An empty timecard needs no approval. changed means that the figures differ from those that were approved.
    TimecardIssueCode:
      type: string
      enum: [unmatched_in, reported_out, pending_correction, worked_time_off, inactive_time_off, no_punches, exception]
    TimecardIssue:
      type: object
      required: [code, isBlocking, dates]
      properties:
        code: {$ref: '#/components/schemas/TimecardIssueCode'}
        isBlocking: {type: boolean}
        dates: {type: array, items: {$ref: '#/components/schemas/Date'}}
    TimecardAction:
      type: string
      enum: [approve, elect_comp_time]
    TimecardApproval:
      type: object
      required: [approver, approvedAt, totals]
      properties:
        approver: {$ref: '#/components/schemas/MemberRef'}
        approvedAt: {type: string, format: date-time}
        totals: {$ref: '#/components/schemas/PayTotals'}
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
        member: {$ref: '#/components/schemas/MemberRef'}
        periodStart: {$ref: '#/components/schemas/Date'}
        periodEnd: {$ref: '#/components/schemas/Date'}
        rule: {$ref: '#/components/schemas/PayRule'}
        creditedMinutes: {type: integer}
        regularMinutes: {type: integer}
        overtimeMinutes: {type: integer, description: Includes the overtime that is banked.}
        timeOffMinutes: {type: integer}
        lines: {type: array, items: {$ref: '#/components/schemas/PayLine'}}
        workPeriods: {type: array, items: {$ref: '#/components/schemas/WorkPeriod'}}
        swappedShifts: {type: array, items: {$ref: '#/components/schemas/SwappedShift'}}
        compTime: {$ref: '#/components/schemas/CompTime'}
        status: {$ref: '#/components/schemas/TimecardStatus'}
        issues: {type: array, items: {$ref: '#/components/schemas/TimecardIssue'}}
        approval: {$ref: '#/components/schemas/TimecardApproval'}
        isExported: {type: boolean}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/TimecardAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
    TeamTimecard:
      type: object
      required: [member, totals, status, issues, allowedActions]
      properties:
        member: {$ref: '#/components/schemas/MemberRef'}
        totals: {$ref: '#/components/schemas/PayTotals'}
        status: {$ref: '#/components/schemas/TimecardStatus'}
        issues: {type: array, items: {$ref: '#/components/schemas/TimecardIssue'}}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/TimecardAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
    TimecardCounts:
      type: object
      description: Counts every timecard that matches search, not only those of the page.
      required: [total, attention, clean, approved]
      properties:
        total: {type: integer}
        attention: {type: integer}
        clean: {type: integer, description: Clean timecards that the actor can approve now.}
        approved: {type: integer}
    TeamTimecardList:
      type: object
      required: [periodStart, periodEnd, counts, items, nextCursor]
      properties:
        periodStart: {$ref: '#/components/schemas/Date'}
        periodEnd: {$ref: '#/components/schemas/Date'}
        counts: {$ref: '#/components/schemas/TimecardCounts'}
        items: {type: array, items: {$ref: '#/components/schemas/TeamTimecard'}}
        nextCursor: {type: string, nullable: true}
    ClosedPayCalendar:
      type: object
      required: [payPeriodStart, payPeriodDays, endDate]
      properties:
        payPeriodStart: {$ref: '#/components/schemas/Date'}
        payPeriodDays: {type: integer}
        endDate: {$ref: '#/components/schemas/Date'}
    PayPeriodInput:
      type: object
      required: [period]
      properties:
        period: {$ref: '#/components/schemas/Date'}
    TimecardApprovalInput:
      type: object
      description: With expectedTotals, the approval fails unless they are the current totals.
      required: [period, memberId]
      properties:
        period: {$ref: '#/components/schemas/Date'}
        memberId: {type: string, format: uuid}
        expectedTotals: {$ref: '#/components/schemas/PayTotals'}
    TimecardApprovalCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    PayCode:
      type: string
      minLength: 1
      maxLength: 100
      format: non-blank
      pattern: \S
    TimeOffPayCode:
      type: object
      required: [ptoTypeId, code]
      properties:
        ptoTypeId: {type: string, format: uuid}
        code: {$ref: '#/components/schemas/PayCode'}
    PayCodes:
      type: object
      description: A PTO type without a code is exported under its name.
      required: [regular, overtime, compTime, timeOff]
      properties:
        regular: {$ref: '#/components/schemas/PayCode'}
        overtime: {$ref: '#/components/schemas/PayCode'}
        compTime: {$ref: '#/components/schemas/PayCode'}
        timeOff: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/TimeOffPayCode'}}
    PayrollExportInput:
      type: object
      required: [period]
      properties:
        id: {type: string, format: uuid}
        period: {$ref: '#/components/schemas/Date'}
    PayrollExportSummary:
      type: object
      required: [periodStart, periodEnd, revision, memberCount, omittedCount, totals]
      properties:
        periodStart: {$ref: '#/components/schemas/Date'}
        periodEnd: {$ref: '#/components/schemas/Date'}
        revision: {type: integer, description: Starts at 1.}
        memberCount: {type: integer}
        omittedCount: {type: integer}
        omittedMembers:
          type: array
          description: Those whose timecard is not approved. Absent in the list.
          items: {$ref: '#/components/schemas/MemberRef'}
        totals: {$ref: '#/components/schemas/PayTotals'}
    PayrollExportPreview:
      type: object
      required: [summary, unnumberedMembers]
      properties:
        summary: {$ref: '#/components/schemas/PayrollExportSummary'}
        unnumberedMembers: {type: array, description: Exported members without an employeeNumber., items: {$ref: '#/components/schemas/MemberRef'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
    PayrollExport:
      type: object
      required: [id, summary, creator, createdAt]
      properties:
        id: {type: string, format: uuid}
        summary: {$ref: '#/components/schemas/PayrollExportSummary'}
        creator: {$ref: '#/components/schemas/MemberRef'}
        createdAt: {type: string, format: date-time}
    PayrollExportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayrollExport'}}
        nextCursor: {type: string, nullable: true}
    OutdatedPayPeriod:
      type: object
      required: [periodStart]
      properties:
        periodStart: {$ref: '#/components/schemas/Date'}
    OutdatedPayPeriodList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OutdatedPayPeriod'}}
        nextCursor: {type: string, nullable: true}
    PunchKind:
      type: string
      enum: [in, out]
    PunchException:
      type: string
      enum: [early, late, no shift, missing out, outside area, no location, reported]
    PunchInput:
      type: object
      required: [clientId, kind, deviceTime]
      properties:
        clientId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/PunchKind'}
        deviceTime: {type: string, format: date-time}
        sentAt: {type: string, format: date-time}
        lat: {type: number, format: double, minimum: -90, maximum: 90, nullable: true}
        lng: {type: number, format: double, minimum: -180, maximum: 180, nullable: true}
        accuracyM: {type: number, format: double, minimum: 0, maximum: 40000000, nullable: true}
        isReported: {type: boolean, description: The member entered the time of this "out" afterwards.}
    Punch:
      type: object
      required:
        - id
        - memberId
        - shiftId
        - kind
        - deviceTime
        - serverTime
        - lat
        - lng
        - exception
        - exceptions
        - clientId
        - hasClockMismatch
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        shiftId: {type: string, format: uuid, nullable: true}
        kind: {$ref: '#/components/schemas/PunchKind'}
        deviceTime: {type: string, format: date-time}
        serverTime: {type: string, format: date-time}
        lat: {type: number, format: double, nullable: true}
        lng: {type: number, format: double, nullable: true}
        exception: {allOf: [{$ref: '#/components/schemas/PunchException'}], nullable: true}
        exceptions: {type: array, items: {$ref: '#/components/schemas/PunchException'}}
        clientId: {type: string, format: uuid}
        hasClockMismatch: {type: boolean, description: The device's clock was more than 5 minutes from the server's.}
        distanceM: {type: number, format: double, description: Distance from the geofence's centre. Only for approvers.}
        accuracyM: {type: number, format: double, description: Accuracy that the device reported. Only for approvers.}
        correctionId: {type: string, format: uuid, description: The correction that created the punch.}
    TimecardDay:
      type: object
      required: [memberId, date, workedMinutes, exceptions, punches]
      properties:
        memberId: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        workedMinutes: {type: integer}
        exceptions: {type: array, items: {$ref: '#/components/schemas/PunchException'}}
        punches:
          type: array
          description: The pairs that start on this date. Each "in" is followed by its "out", if it has one.
          items: {$ref: '#/components/schemas/Punch'}
        replacedPunches:
          type: array
          description: The punches that a correction replaced or voided. Absent when there are none.
          items: {$ref: '#/components/schemas/Punch'}
          x-go-type-skip-optional-pointer: true
    Timecard:
      type: object
      required: [member, periodStart, periodEnd, totalMinutes, days]
      properties:
        member: {$ref: '#/components/schemas/MemberRef'}
        periodStart: {$ref: '#/components/schemas/Date'}
        periodEnd: {allOf: [{$ref: '#/components/schemas/Date'}], description: The last date of the period.}
        totalMinutes: {type: integer}
        days: {type: array, items: {$ref: '#/components/schemas/TimecardDay'}}
    ClockShift:
      type: object
      required: [id, unitId, positionId, start, end]
      properties:
        id: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
    ShiftBlock:
      type: object
      description: One shift, or several back to back.
      required: [start, end, matchFrom, onTimeFrom, missingOutAt, shifts]
      properties:
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        matchFrom: {type: string, format: date-time, description: An "in" from this time on matches the block.}
        onTimeFrom: {type: string, format: date-time, description: An "in" before this time is early.}
        missingOutAt: {type: string, format: date-time, description: The earliest time of a "missing out" in this block.}
        shifts: {type: array, items: {$ref: '#/components/schemas/ClockShift'}}
    ClockStatus:
      type: object
      required: [latestPunch, lastServerTime, missingOutMinutes, blocks]
      properties:
        latestPunch: {allOf: [{$ref: '#/components/schemas/Punch'}], nullable: true}
        lastServerTime:
          type: string
          format: date-time
          nullable: true
          description: A punch with a later serverTime was stored after this status was read.
        missingOutMinutes: {type: integer, description: The least time from an "in" to its "missing out".}
        blocks: {type: array, items: {$ref: '#/components/schemas/ShiftBlock'}}
    DutyStatus:
      type: string
      enum: [missing_out, absent, late, due, clocked_out, clocked_in, scheduled]
      description: A member with no punch for a shift in progress is due within clockGraceMin, then late for an hour, then absent. clocked_out is a break or an early leave. scheduled is a member who is paid from the schedule and need not punch; the clockedIn count includes them.
    OnDutyMember:
      type: object
      required: [id, displayName, phone, status, punchTime, shift, exceptions]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        phone: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/DutyStatus'}
        punchTime: {type: string, format: date-time, nullable: true, description: The punch that set the status.}
        shift: {allOf: [{$ref: '#/components/schemas/ClockShift'}], nullable: true}
        exceptions:
          type: array
          description: Those of the unmatched "in".
          items: {$ref: '#/components/schemas/PunchException'}
    OnDutyCounts:
      type: object
      required: [clockedIn, late, absent, missingOut]
      properties:
        clockedIn: {type: integer}
        late: {type: integer}
        absent: {type: integer}
        missingOut: {type: integer}
    OnDuty:
      type: object
      required: [counts, members]
      properties:
        counts: {$ref: '#/components/schemas/OnDutyCounts'}
        members: {type: array, description: Sorted by name., items: {$ref: '#/components/schemas/OnDutyMember'}}
    RotationShiftType:
      type: object
      description: An endTime at or before startTime is on the next day.
      required: [symbol, startTime, endTime]
      properties:
        symbol: {type: string, pattern: '^[A-JL-NP-Z]$', maxLength: 1, description: Its letter in a pattern.}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        endTime: {$ref: '#/components/schemas/TimeOfDay'}
    Crew:
      type: object
      required: [id, name, pattern, offsetDays]
      properties:
        id: {type: string, format: uuid, description: Chosen by the client and unique within the cycle.}
        name: {type: string, minLength: 1, maxLength: 20}
        pattern:
          type: string
          pattern: '^[A-Z]+$'
          maxLength: 112
          description: One symbol for each day of the cycle. O is a day off and K a Kelly day.
        offsetDays: {type: integer, minimum: 0, maximum: 111, description: The days from anchorDate to the first day of the pattern.}
    RotationCycle:
      type: object
      description: All patterns have the same length, and repeat before and after anchorDate.
      required: [anchorDate, shiftTypes, crews]
      properties:
        anchorDate: {$ref: '#/components/schemas/Date'}
        shiftTypes: {type: array, minItems: 1, maxItems: 6, items: {$ref: '#/components/schemas/RotationShiftType'}}
        crews: {type: array, minItems: 1, maxItems: 30, items: {$ref: '#/components/schemas/Crew'}}
    RotationPreset:
      type: object
      required: [id, name, cycle, hoursPerWeek, isContinuous]
      properties:
        id: {type: string}
        name: {type: string, description: In English.}
        cycle: {$ref: '#/components/schemas/RotationCycle'}
        hoursPerWeek: {type: number, format: double}
        isContinuous: {type: boolean, description: Whether a crew is on duty at every minute.}
    RotationPresetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RotationPreset'}}
        nextCursor: {type: string, nullable: true}
    RotationCalendarInput:
      type: object
      description: The range has at most 366 dates.
      required: [cycle, startDate, endDate]
      properties:
        cycle: {$ref: '#/components/schemas/RotationCycle'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
    CrewCalendar:
      type: object
      required: [crewId, hoursPerWeek, symbols]
      properties:
        crewId: {type: string, format: uuid}
        hoursPerWeek: {type: number, format: double}
        symbols: {type: string, description: One symbol for each date from startDate.}
    RotationCalendar:
      type: object
      required: [startDate, crews, isContinuous]
      properties:
        startDate: {$ref: '#/components/schemas/Date'}
        crews: {type: array, items: {$ref: '#/components/schemas/CrewCalendar'}}
        isContinuous: {type: boolean, description: Whether a crew is on duty at every minute.}
    RotationInput:
      type: object
      required: [name, cycle]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 80}
        cycle: {$ref: '#/components/schemas/RotationCycle'}
    RotationPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        cycle: {$ref: '#/components/schemas/RotationCycle'}
        archived: {type: boolean, description: Archiving ends each membership after its last generated date.}
    Rotation:
      type: object
      required: [id, name, cycle, archived, hoursPerWeek, memberCount, memberCountsByCrew, publishedThroughDate, unpublishedMemberCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        cycle: {$ref: '#/components/schemas/RotationCycle'}
        archived: {type: boolean}
        hoursPerWeek: {type: number, format: double, description: The mean of the crews.}
        memberCount: {type: integer, description: The memberships without an end date.}
        memberCountsByCrew: {type: object, additionalProperties: {type: integer}}
        publishedThroughDate:
          description: The last generated date of the memberships that have not ended.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Date'}]
        unpublishedMemberCount: {type: integer, description: The memberships whose shifts stop short of publishedThroughDate.}
        unfinishedGeneration: {$ref: '#/components/schemas/Generation'}
    RotationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Rotation'}}
        nextCursor: {type: string, nullable: true}
    CrewMembersInput:
      type: object
      required: [memberIds, crewIds, startDate]
      properties:
        memberIds: {type: array, minItems: 1, maxItems: 2000, uniqueItems: true, items: {type: string, format: uuid}}
        crewIds:
          type: array
          description: The members of each unit and position are spread evenly over these crews.
          minItems: 1
          maxItems: 30
          uniqueItems: true
          items: {type: string, format: uuid}
        startDate: {$ref: '#/components/schemas/Date'}
        unitId: {type: string, format: uuid, description: Each member's first unit when absent.}
        positionId: {type: string, format: uuid, description: Each member's first position when absent.}
    CrewMembership:
      type: object
      required: [id, rotationId, crewId, memberId, memberName, unitId, positionId, startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        rotationId: {type: string, format: uuid}
        crewId: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate:
          description: The last date on the crew.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Date'}]
    CrewMembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CrewMembership'}}
        nextCursor: {type: string, nullable: true}
    CrewCandidate:
      type: object
      required: [id, displayName, unitIds, positionIds]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        unitIds: {type: array, items: {type: string, format: uuid}}
        positionIds: {type: array, items: {type: string, format: uuid}}
    CrewCandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CrewCandidate'}}
        nextCursor: {type: string, nullable: true}
    CrewDestination:
      type: object
      required: [rotationId, crewId, unitId, positionId]
      properties:
        rotationId: {type: string, format: uuid}
        crewId: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
    CrewMoveInput:
      type: object
      description: The membership ends on the day before startDate. Without a destination the member joins no other crew.
      required: [startDate]
      properties:
        startDate: {$ref: '#/components/schemas/Date'}
        destination: {$ref: '#/components/schemas/CrewDestination'}
    CrewMove:
      type: object
      required: [plan, approvedTimeOff]
      properties:
        plan: {$ref: '#/components/schemas/RotationPlan'}
        approvedTimeOff: {type: array, description: The requests to review; a move changes none., items: {$ref: '#/components/schemas/TimeOffRequest'}}
    RotationPlan:
      type: object
      required: [memberCount, createdShiftCount, removedShiftCount, keptShiftCount, conflictCount, conflicts]
      properties:
        memberCount: {type: integer, description: The members with a created or removed shift.}
        createdShiftCount: {type: integer, description: Includes the conflicts.}
        removedShiftCount: {type: integer}
        keptShiftCount: {type: integer, description: The future shifts that stay because they changed after their generation.}
        conflictCount: {type: integer, description: The shifts that are created open.}
        conflicts: {type: array, description: The earliest 100., items: {$ref: '#/components/schemas/PlannedShiftConflict'}}
    GenerationMode:
      type: string
      enum: [extend, replace, withdraw]
      description: >-
        extend, the default, generates the dates that a membership has not generated. replace also brings the untouched future shifts in line with an edited cycle. withdraw cancels the untouched future shifts, whose dates can then be generated again.
    GenerationInput:
      type: object
      description: The range has at most 366 dates and ends within two years from today.
      required: [startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        mode: {$ref: '#/components/schemas/GenerationMode'}
    Generation:
      type: object
      required: [id, mode, startDate, endDate, memberCount, processedMemberCount, createdShiftCount, removedShiftCount, conflictCount, isComplete]
      properties:
        id: {type: string, format: uuid}
        mode: {$ref: '#/components/schemas/GenerationMode'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        memberCount: {type: integer}
        processedMemberCount: {type: integer}
        createdShiftCount: {type: integer}
        removedShiftCount: {type: integer}
        conflictCount: {type: integer}
        isComplete: {type: boolean}
    ShiftStatus:
      type: string
      enum: [draft, published, open, cancelled]
    OpenShiftFilter:
      type: string
      enum: [all, my_positions, my_bids]
    AssignmentKind:
      type: string
      enum: [scheduled, awarded, volunteer, mandatory, swap, cover]
      description: How the assignee got the shift.
    ShiftAction:
      type: string
      enum:
        - edit
        - publish
        - cancel
        - offer_swap
        - request_cover
        - set_reminder
        - bid
        - withdraw_bid
        - review_bids
        - record_absence
        - assign
        - split
        - acknowledge
        - view_history
    ShiftSummary:
      type: object
      description: A shift as other records embed it.
      required: [id, unitId, positionId, start, end, assigneeId, assigneeName, status]
      properties:
        id: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        assigneeId: {type: string, format: uuid, nullable: true}
        assigneeName: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/ShiftStatus'}
    BlockedReason:
      type: object
      description: Why the main action is not in allowedActions. code is the code that the action would fail with.
      required: [code]
      properties:
        code: {type: string}
        conflict: {$ref: '#/components/schemas/Conflict'}
    PendingSwapRef:
      type: object
      required: [id, type, status]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SwapType'}
        status: {$ref: '#/components/schemas/SwapStatus'}
    OwnBid:
      type: object
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/BidStatus'}
        rank: {type: integer, description: 'Among the pending bids, from 1.'}
    Shift:
      type: object
      required:
        - id
        - unitId
        - positionId
        - start
        - end
        - assigneeId
        - assigneeName
        - status
        - orgId
        - bidCloseAt
        - notes
        - assignmentKind
        - creditedMemberId
        - allowedActions
      properties:
        id: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        assigneeId: {type: string, format: uuid, nullable: true}
        assigneeName: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/ShiftStatus'}
        orgId: {type: string, format: uuid}
        bidCloseAt: {type: string, format: date-time, nullable: true}
        notes: {type: string}
        assignmentKind: {$ref: '#/components/schemas/AssignmentKind'}
        creditedMemberId:
          type: string
          format: uuid
          nullable: true
          description: Set when a member other than the assignee is credited with the hours.
        creditedMemberName: {type: string}
        acknowledgedAt: {type: string, format: date-time, description: When the assignee acknowledged a mandatory assignment. For them and the unit's approvers.}
        colleagues:
          type: array
          items: {$ref: '#/components/schemas/ShiftSummary'}
          description: The other published shifts of the unit that overlap this one.
        allowedActions: {type: array, items: {$ref: '#/components/schemas/ShiftAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
        bidCount: {type: integer, description: 'Pending bids, on an open shift.'}
        myBid: {$ref: '#/components/schemas/OwnBid'}
        pendingSwap: {$ref: '#/components/schemas/PendingSwapRef'}
    ShiftList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Shift'}}
        nextCursor: {type: string, nullable: true}
    ShiftInput:
      type: object
      required: [unitId, positionId, start, end]
      properties:
        id: {type: string, format: uuid}
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        assigneeId: {type: string, format: uuid, nullable: true}
        status:
          allOf: [{$ref: '#/components/schemas/ShiftStatus'}]
          description: When absent, published with an assignee and open without one.
        bidCloseAt: {type: string, format: date-time, nullable: true}
        notes: {type: string, maxLength: 2000}
    ShiftPatch:
      type: object
      properties:
        unitId: {type: string, format: uuid}
        positionId: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        assigneeId: {$ref: '#/components/schemas/PatchID'}
        status: {$ref: '#/components/schemas/ShiftStatus'}
        bidCloseAt: {$ref: '#/components/schemas/PatchInstant'}
        notes: {type: string, maxLength: 2000}
        reason: {type: string, maxLength: 500, description: Stored in the audit log.}
    ShiftCount:
      type: object
      required: [shiftCount]
      properties:
        shiftCount: {type: integer}
    AssigneeOption:
      type: object
      required: [id, displayName, unitIds]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        unitIds: {type: array, items: {type: string, format: uuid}}
        conflict: {$ref: '#/components/schemas/Conflict'}
    AssigneeOptionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AssigneeOption'}}
        nextCursor: {type: string, nullable: true}
    ShiftRepetition:
      type: object
      description: Repeats the wall-clock start, end and bidCloseAt on weekdays, from the shift's date through endDate.
      required: [weekdays, endDate]
      properties:
        weekdays:
          type: array
          minItems: 1
          maxItems: 7
          items: {type: integer, minimum: 0, maximum: 6}
          description: 0 is Sunday.
        endDate: {$ref: '#/components/schemas/Date'}
    ShiftSeriesInput:
      type: object
      required: [shift]
      properties:
        shift: {$ref: '#/components/schemas/ShiftInput'}
        count: {type: integer, minimum: 1, maximum: 50, description: Shifts on each date. More than 1 requires no assignee.}
        repetition: {$ref: '#/components/schemas/ShiftRepetition'}
        skipConflicts: {type: boolean, description: Leaves out the dates that conflict instead of refusing the series.}
    PlannedShiftConflict:
      type: object
      required: [start, conflict]
      properties:
        start: {type: string, format: date-time, description: The start of the planned shift.}
        conflict: {$ref: '#/components/schemas/Conflict'}
    ShiftSeriesPreview:
      type: object
      required: [shiftCount, conflicts, warnings]
      properties:
        shiftCount: {type: integer, description: The shifts without a conflict.}
        conflicts: {type: array, items: {$ref: '#/components/schemas/PlannedShiftConflict'}}
        warnings: {type: array, items: {$ref: '#/components/schemas/Warning'}}
    WeekCopyInput:
      type: object
      required: [sourceStartDate, targetStartDate]
      properties:
        sourceStartDate: {$ref: '#/components/schemas/Date'}
        targetStartDate: {$ref: '#/components/schemas/Date'}
        unitIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}, description: Every unit when empty.}
        publish: {type: boolean, description: The copies are drafts unless this is true.}
    WeekCopyResult:
      type: object
      required: [shiftCount, duplicateCount, conflicts]
      properties:
        shiftCount: {type: integer, description: The new shifts.}
        duplicateCount: {type: integer, description: The shifts that the target week already has.}
        conflicts:
          type: array
          items: {$ref: '#/components/schemas/PlannedShiftConflict'}
          description: These shifts are copied without their assignee.
    DraftSelection:
      type: object
      required: [shiftIds]
      properties:
        shiftIds:
          type: array
          minItems: 1
          maxItems: 2000
          items: {type: string, format: uuid}
          description: A shift that is no longer a draft is left as it is.
    SwapAction:
      type: string
      enum: [accept, decline, hide, approve, deny, cancel]
    SwapType:
      type: string
      enum: [swap, cover]
    SwapStatus:
      type: string
      enum: [pending_counterpart, pending_approval, approved, declined, denied, cancelled, expired]
    SwapRequest:
      type: object
      description: requesterShift and counterpartShift are the shifts as they were offered.
      required:
        - id
        - type
        - requesterId
        - requesterName
        - requesterShiftId
        - requesterShift
        - counterpartId
        - counterpartName
        - counterpartShiftId
        - counterpartShift
        - status
        - approverId
        - createdAt
        - updatedAt
        - expiresAt
        - credits
        - allowedActions
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SwapType'}
        requesterId: {type: string, format: uuid}
        requesterName: {type: string}
        requesterShiftId: {type: string, format: uuid}
        requesterShift: {$ref: '#/components/schemas/ShiftSummary'}
        counterpartId: {type: string, format: uuid, nullable: true}
        counterpartName: {type: string, nullable: true}
        counterpartShiftId: {type: string, format: uuid, nullable: true}
        counterpartShift: {allOf: [{$ref: '#/components/schemas/ShiftSummary'}], nullable: true}
        status: {$ref: '#/components/schemas/SwapStatus'}
        approverId: {type: string, format: uuid, nullable: true}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time, description: The start of the earlier shift.}
        credits:
          type: array
          items: {$ref: '#/components/schemas/SwapCredit'}
          description: One for each shift while the request is pending or approved, else empty.
        allowedActions: {type: array, items: {$ref: '#/components/schemas/SwapAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
        warnings:
          type: array
          items: {$ref: '#/components/schemas/Warning'}
          description: For approvers, while the request is pending.
    SwapInput:
      type: object
      required: [type, requesterShiftId]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SwapType'}
        requesterShiftId: {type: string, format: uuid}
        counterpartId:
          type: string
          format: uuid
          nullable: true
          description: Null on a cover means anyone eligible.
        counterpartShiftId: {type: string, format: uuid, nullable: true}
    SwapCredit:
      type: object
      description: Who is credited with the hours of one shift once the request is approved.
      required: [shiftStart, member]
      properties:
        shiftStart: {type: string, format: date-time}
        member:
          allOf: [{$ref: '#/components/schemas/MemberRef'}]
          nullable: true
          description: Null for whoever accepts a cover that is offered to anyone.
    SwapPreview:
      type: object
      required: [credits]
      properties:
        credits: {type: array, items: {$ref: '#/components/schemas/SwapCredit'}}
    SwapColleagueOption:
      type: object
      required: [id, displayName, unitIds, positionIds]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        unitIds: {type: array, items: {type: string, format: uuid}}
        positionIds: {type: array, items: {type: string, format: uuid}}
        conflict: {$ref: '#/components/schemas/Conflict'}
    SwapColleagueOptionList:
      type: object
      required: [items, nextCursor, isTruncated]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SwapColleagueOption'}}
        nextCursor: {type: string, nullable: true}
        isTruncated: {type: boolean, description: More than 200 colleagues match; search finds the others.}
    SwapShiftOption:
      type: object
      required: [shift]
      properties:
        shift: {$ref: '#/components/schemas/ShiftSummary'}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
    SwapShiftOptionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SwapShiftOption'}}
        nextCursor: {type: string, nullable: true}
    TimeOffAction:
      type: string
      enum: [approve, deny, cancel]
    TimeOffStatus:
      type: string
      enum: [pending, approved, denied, cancelled]
    PtoBalance:
      type: object
      required: [memberId, ptoTypeId, available, pending, used]
      properties:
        memberId: {type: string, format: uuid}
        ptoTypeId: {type: string, format: uuid}
        available: {type: number, format: double}
        pending: {type: number, format: double}
        used: {type: number, format: double}
        nextAccrual: {$ref: '#/components/schemas/NextAccrual'}
    NextAccrual:
      type: object
      description: In GET /pto, for a member who is assigned to an accrual policy.
      required: [date, amount, cap]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        amount: {type: number, format: double, description: Limited by the cap at the current balance.}
        cap: {type: number, format: double, nullable: true}
    MemberBalances:
      type: object
      required: [memberId, memberName, balances]
      properties:
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        balances: {type: array, items: {$ref: '#/components/schemas/PtoBalance'}}
    MemberBalancesList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MemberBalances'}}
        nextCursor: {type: string, nullable: true}
    PtoLedgerCause:
      type: string
      enum: [adjustment, import, accrual, comp_time, request, approval, denial, cancellation, refund, absence]
    PtoLedgerEntry:
      type: object
      required:
        - id
        - cause
        - availableChange
        - pendingChange
        - usedChange
        - availableAfter
        - pendingAfter
        - startDate
        - endDate
        - requestId
        - reason
        - actor
        - createdAt
      properties:
        id: {type: string, format: uuid}
        cause: {$ref: '#/components/schemas/PtoLedgerCause'}
        availableChange: {type: number, format: double}
        pendingChange: {type: number, format: double}
        usedChange: {type: number, format: double}
        availableAfter: {type: number, format: double}
        pendingAfter: {type: number, format: double}
        startDate:
          allOf: [{$ref: '#/components/schemas/Date'}]
          nullable: true
          description: The first date of the time off or the pay period that caused the entry.
        endDate: {allOf: [{$ref: '#/components/schemas/Date'}], nullable: true}
        requestId: {type: string, format: uuid, nullable: true}
        reason: {type: string}
        actor: {allOf: [{$ref: '#/components/schemas/MemberRef'}], nullable: true}
        createdAt: {type: string, format: date-time}
    PtoLedgerEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PtoLedgerEntry'}}
        nextCursor: {type: string, nullable: true}
    PtoAdjustmentMode:
      type: string
      enum: [add, set]
      description: With add, the default, amount is added to available. With set it replaces available.
    PtoOverview:
      type: object
      required: [memberName, balances, requests, hasMoreRequests]
      properties:
        balances: {type: array, items: {$ref: '#/components/schemas/PtoBalance'}}
        requests: {type: array, items: {$ref: '#/components/schemas/TimeOffRequest'}}
        hasMoreRequests: {type: boolean, description: GET /timeoff lists all of them.}
        memberName: {type: string}
    PtoAdjustmentInput:
      type: object
      required: [ptoTypeId, amount, reason]
      properties:
        id: {type: string, format: uuid}
        ptoTypeId: {type: string, format: uuid}
        mode: {$ref: '#/components/schemas/PtoAdjustmentMode'}
        amount: {type: number, format: double, minimum: -100000, maximum: 100000}
        reason: {type: string, minLength: 1, maxLength: 500, format: non-blank, pattern: \S}
    TimeOffRequest:
      type: object
      required:
        - id
        - memberId
        - memberName
        - ptoTypeId
        - startDate
        - endDate
        - startTime
        - excludedDates
        - hoursPerDay
        - totalAmount
        - note
        - status
        - isAbsence
        - isUnpaid
        - affectedShifts
        - createdAt
        - allowedActions
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        ptoTypeId: {type: string, format: uuid}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        startTime: {allOf: [{$ref: '#/components/schemas/TimeOfDay'}], nullable: true}
        excludedDates: {type: array, items: {$ref: '#/components/schemas/Date'}}
        hoursPerDay: {type: number, format: double}
        totalAmount: {type: number, format: double}
        note: {type: string}
        status: {$ref: '#/components/schemas/TimeOffStatus'}
        isAbsence: {type: boolean, description: An approver recorded it for the member.}
        isUnpaid: {type: boolean, description: totalAmount was not taken from the balance.}
        affectedShifts:
          type: array
          items: {$ref: '#/components/schemas/ShiftSummary'}
          description: While pending, the shifts or parts that approval opens. Once approved, those that are still open.
        createdAt: {type: string, format: date-time}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/TimeOffAction'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
        warnings:
          type: array
          items: {$ref: '#/components/schemas/Warning'}
          description: For approvers, while the request is pending.
        othersOff:
          type: array
          items: {$ref: '#/components/schemas/MemberRef'}
          description: For approvers, while the request is pending. Members of the same units with approved time off on its dates.
        balanceLeft: {type: number, format: double, description: 'While the request is pending: available minus pending.'}
    TimeOffRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeOffRequest'}}
        nextCursor: {type: string, nullable: true}
    TimeOffCost:
      type: object
      required: [excludedDates, dayCount, totalAmount, balanceLeft]
      properties:
        excludedDates: {type: array, items: {$ref: '#/components/schemas/Date'}}
        dayCount: {type: integer}
        totalAmount: {type: number, format: double}
        balanceLeft: {type: number, format: double, description: Negative when the request exceeds the balance.}
    TimeOffPreview:
      type: object
      required: [proposedHoursPerDay, shiftDates, affectedShifts, allDays]
      properties:
        proposedHoursPerDay: {type: number, format: double}
        shiftDates: {type: array, items: {$ref: '#/components/schemas/Date'}}
        affectedShifts: {type: array, items: {$ref: '#/components/schemas/ShiftSummary'}}
        allDays: {$ref: '#/components/schemas/TimeOffCost'}
        shiftDaysOnly:
          allOf: [{$ref: '#/components/schemas/TimeOffCost'}]
          description: Present when the range holds both shift days and days off.
    AbsenceInput:
      type: object
      required: [shiftId, ptoTypeId]
      properties:
        id: {type: string, format: uuid}
        shiftId: {type: string, format: uuid}
        memberId: {type: string, format: uuid, description: 'When present, the absence is refused unless this member is the assignee.'}
        ptoTypeId: {type: string, format: uuid}
        start: {type: string, format: date-time, description: The start of the shift when absent.}
        end: {type: string, format: date-time, description: The end of the shift when absent.}
        isUnpaid: {type: boolean}
        note: {type: string, maxLength: 500}
    AbsencePreview:
      type: object
      required: [affectedShifts, totalAmount, isBalanceShort, workedMinutes, cancelledRequestCount]
      properties:
        affectedShifts: {type: array, items: {$ref: '#/components/schemas/ShiftSummary'}}
        totalAmount: {type: number, format: double}
        isBalanceShort: {type: boolean}
        balanceLeft: {type: number, format: double, description: Only for the member's approvers.}
        workedMinutes: {type: integer, description: Time already worked that the absence leaves out.}
        cancelledRequestCount: {type: integer, description: Pending requests that the absence overlaps.}
    RecordedAbsence:
      type: object
      required: [request, openedShiftIds]
      properties:
        request: {$ref: '#/components/schemas/TimeOffRequest'}
        openedShiftIds: {type: array, items: {type: string, format: uuid}}
    TimeOffInput:
      type: object
      required: [ptoTypeId, startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        ptoTypeId: {type: string, format: uuid}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        hoursPerDay:
          type: number
          format: double
          minimum: 0.001
          maximum: 24
          description: When absent, the length of the shift on those dates, else 8.
        startTime: {allOf: [{$ref: '#/components/schemas/TimeOfDay'}], nullable: true}
        excludedDates: {type: array, maxItems: 366, items: {$ref: '#/components/schemas/Date'}}
        note: {type: string, maxLength: 500}
    TimeOffDay:
      type: object
      description: The optional fields go only to the member and their approvers.
      required: [memberId, memberName, unitIds, positionIds, date, partialStart, partialEnd]
      properties:
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        unitIds: {type: array, items: {type: string, format: uuid}}
        positionIds: {type: array, items: {type: string, format: uuid}}
        date: {$ref: '#/components/schemas/Date'}
        partialStart: {type: string, format: date-time, nullable: true}
        partialEnd: {type: string, format: date-time, nullable: true}
        requestId: {type: string, format: uuid}
        ptoTypeId: {type: string, format: uuid}
    TimeOffDayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeOffDay'}}
        nextCursor: {type: string, nullable: true}
    VacancyAssignmentKind:
      type: string
      enum: [volunteer, mandatory]
    VacancyCandidate:
      type: object
      required: [rank, memberId, memberName, phone, rankReason, hasBid, isOutOfOrder, warnings]
      properties:
        rank: {type: integer}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        phone: {type: string, nullable: true}
        rankReason: {$ref: '#/components/schemas/RankReason'}
        hasBid: {type: boolean}
        isOutOfOrder:
          type: boolean
          description: True when assigning would pass over a higher-ranked bidder or, on the mandatory list, anyone.
        warnings: {type: array, items: {$ref: '#/components/schemas/Warning'}}
        blockedReason: {$ref: '#/components/schemas/BlockedReason'}
    VacancyCandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/VacancyCandidate'}}
        nextCursor: {type: string, nullable: true}
    VacancyAssignmentInput:
      type: object
      required: [memberId, kind]
      properties:
        id: {type: string, format: uuid, description: The id of the award.}
        memberId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/VacancyAssignmentKind'}
        reason: {type: string, maxLength: 500}
    ShiftPartInput:
      type: object
      required: [start]
      properties:
        id: {type: string, format: uuid}
        start: {type: string, format: date-time}
    ShiftSplitInput:
      type: object
      required: [newParts]
      properties:
        newParts:
          type: array
          minItems: 1
          maxItems: 7
          items: {$ref: '#/components/schemas/ShiftPartInput'}
          description: The parts after the first, in time order. Each ends where the next starts.
