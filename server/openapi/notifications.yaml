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
  /notifications:
    get:
      operationId: listNotifications
      tags: [ notifications ]
      summary: List the member's notifications in their language, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      tags: [ notifications ]
      summary: Count the member's unread notifications
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadNotificationCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [ notifications ]
      summary: Mark all of the member's notifications read
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [ notifications ]
      summary: Mark a notification read
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /push-tokens:
    post:
      operationId: registerPushToken
      tags: [ notifications ]
      summary: Attach a phone's push token to this session, taking it from any other
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /push-tokens/unregister:
    post:
      operationId: unregisterPushToken
      tags: [ notifications ]
      summary: Remove one of the member's push tokens
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokenRemoval' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /live:
    get:
      operationId: openLiveUpdates
      tags: [ notifications, raw ]
      summary: Open the WebSocket of live updates
      description: >-
        The client sends a LiveAuthentication of at most 2,048 bytes within 5 seconds, and then receives LiveMessage values.
        Close codes: 4401 no valid session, 4429 the member already has 10 sockets, 1009 message too large,
        1013 reconnect later.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    ReminderOffset:
      type: integer
      description: Minutes before the shift; 0 is off.
      enum: [ 0, 15, 30, 60, 120 ]
    Preferences:
      type: object
      required: [ memberId, categories, reminderOffsetMin, pushTokens, language, uses24HourClock ]
      properties:
        memberId: { type: string, format: uuid }
        categories:
          type: object
          description: Keyed by NotificationCategory.
          additionalProperties: { type: boolean }
        reminderOffsetMin: { $ref: '#/components/schemas/ReminderOffset' }
        pushTokens: { type: array, items: { type: string } }
        language: { $ref: '#/components/schemas/Language' }
        uses24HourClock: { type: boolean, description: The format of times in notifications. }
    PreferencesInput:
      type: object
      properties:
        categories:
          type: object
          maxProperties: 7
          description: Keyed by NotificationCategory.
          additionalProperties: { type: boolean }
        reminderOffsetMin: { $ref: '#/components/schemas/ReminderOffset' }
        language: { $ref: '#/components/schemas/Language' }
        uses24HourClock: { type: boolean, description: The format of times in notifications. }
    Notification:
      type: object
      required: [ id, category, title, body, recordType, recordId, createdAt, readAt ]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { type: string, format: uuid, nullable: true, description: Null in a summary of several records. }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    NotificationList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadNotificationCount:
      type: object
      required: [ count ]
      properties:
        count: { type: integer }
    PushPlatform:
      type: string
      enum: [ ios, android ]
    PushToken:
      type: string
      description: The device token of APNs or FCM.
      pattern: ^[!-~]+$
      maxLength: 1024
    PushTokenInput:
      type: object
      required: [ token, platform ]
      properties:
        token: { $ref: '#/components/schemas/PushToken' }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    PushTokenRemoval:
      type: object
      required: [ token ]
      properties:
        token: { $ref: '#/components/schemas/PushToken' }
    LiveAuthentication:
      type: object
      required: [ token ]
      properties:
        token: { type: string, description: The session token. }
    LiveMessageType:
      type: string
      description: After ready, a client refetches what it shows. A heartbeat comes every 25 seconds.
      enum: [ ready, update, heartbeat ]
    LiveMessage:
      type: object
      required: [ type ]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        topic: { $ref: '#/components/schemas/LiveTopic' }
