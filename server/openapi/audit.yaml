paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [ audit ]
      summary: List the audit log, newest first (admin)
      parameters:
        - name: memberId
          in: query
          description: Keeps the changes that this member made or that concern them.
          schema: { type: string, format: uuid }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/AuditKind' }
        - name: startDate
          in: query
          description: Keeps the changes made on or after this date.
          schema: { $ref: '#/components/schemas/Date' }
        - name: endDate
          in: query
          description: Keeps the changes made on or before this date.
          schema: { $ref: '#/components/schemas/Date' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shifts/{id}/history:
    get:
      operationId: listShiftHistory
      tags: [ audit ]
      summary: List what happened to a shift, oldest first (approver of its unit)
      description: >-
        Includes the shift's bids, swaps and covers, the time off or deactivation that opened it, the generation or
        import that created it, and the earlier history of the shift that it was split from. A supervisor does not get
        its entries as a draft, or the private values of members for whom they do not approve.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    AuditKind:
      type: string
      enum: [ shift, bid, swap, time_off, timecard, payroll, member, communication, setting ]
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
      required: [ id, action, kind, recordType, recordId, actor, members, oldValues, newValues, names, reason, isSelfDecision, createdAt ]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        kind: { $ref: '#/components/schemas/AuditKind' }
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { type: string, format: uuid }
        actor:
          allOf: [ { $ref: '#/components/schemas/MemberRef' } ]
          nullable: true
          description: Null for a change that the server made.
        members:
          type: array
          description: The first 3 of the members whom the change concerns.
          items: { $ref: '#/components/schemas/MemberRef' }
        oldValues: { $ref: '#/components/schemas/AuditValues' }
        newValues: { $ref: '#/components/schemas/AuditValues' }
        names:
          type: object
          description: By id, the latest name of each member and setting that the entry refers to, even a deleted one.
          additionalProperties: { type: string }
        reason: { type: string }
        isSelfDecision: { type: boolean }
        createdAt: { type: string, format: date-time }
    AuditEntryList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
