paths:
  /prefs:
    get:
      operationId: getPreferences
      tags: [ notifications ]
      summary: Get the member's notification preferences
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Preferences' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updatePreferences
      tags: [ notifications ]
      summary: Change the preferences that the body names
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PreferencesInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Preferences' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    ReminderOffset:
      type: integer
      description: Minutes before the shift; 0 is off.
      enum: [ 0, 15, 30, 60, 120 ]
    Preferences:
      type: object
      required: [ memberId, categories, reminderOffsetMin, pushTokens, language ]
      properties:
        memberId: { type: string, format: uuid }
        categories:
          type: object
          description: Keyed by NotificationCategory.
          additionalProperties: { type: boolean }
        reminderOffsetMin: { $ref: '#/components/schemas/ReminderOffset' }
        pushTokens: { type: array, items: { type: string } }
        language: { $ref: '#/components/schemas/Language' }
    PreferencesInput:
      type: object
      properties:
        categories:
          type: object
          description: Keyed by NotificationCategory.
          additionalProperties: { type: boolean }
        reminderOffsetMin: { $ref: '#/components/schemas/ReminderOffset' }
        language: { $ref: '#/components/schemas/Language' }
