paths:
  /messages:
    get:
      operationId: listMessages
      tags: [ messages ]
      summary: List received messages, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createMessage
      tags: [ messages ]
      summary: Send a message
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MessageInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Message' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/sent:
    get:
      operationId: listSentMessages
      tags: [ messages ]
      summary: List the messages that the member sent, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/unread-count:
    get:
      operationId: countUnreadMessages
      tags: [ messages ]
      summary: Count the member's unread messages
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/recipient-count:
    post:
      operationId: countMessageRecipients
      tags: [ messages ]
      summary: Count the members that a message to an audience would reach
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/Audience' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageCount' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/{id}:
    get:
      operationId: getMessage
      tags: [ messages ]
      summary: Get a message that the member sent or received
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Message' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteMessage
      tags: [ messages ]
      summary: Delete a sent message for all of its recipients
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/{id}/recipients:
    get:
      operationId: listMessageRecipients
      tags: [ messages ]
      summary: List a sent message's recipients by name
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: hasRead, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageRecipientList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/{id}/read:
    post:
      operationId: markMessageRead
      tags: [ messages ]
      summary: Mark a message read
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Message' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [ messages, raw ]
      summary: Upload a file for a message
      description: The file is a PDF, PNG or JPEG of at most 10 MB. It is deleted unless a message uses it within 24 hours. An admin can have 100 unused files.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [ file ]
              properties:
                id: { type: string, format: uuid, description: Client-generated. Repeating the upload returns the stored attachment. }
                file: { type: string, format: binary }
                fileName: { type: string, maxLength: 1000, description: Replaces the file part's name. It is cut to 60 characters and the extension. }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Attachment' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [ messages, raw ]
      summary: Download a file that the member uploaded or received
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/pdf: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
            image/jpeg: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    Audience:
      type: object
      description: Everyone, or the members of unitIds together with memberIds. A recipient sees only their own id in memberIds.
      properties:
        all: { type: boolean }
        unitIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        memberIds: { type: array, maxItems: 2000, items: { type: string, format: uuid } }
    Message:
      type: object
      required: [ id, orgId, senderId, senderName, audience, subject, body, sentAt, readBy, recipientCount, attachments, allowedActions ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string }
        body: { type: string }
        sentAt: { type: string, format: date-time }
        readBy:
          type: object
          description: The member's own read time, by member id. The sender gets the others from /messages/{id}/recipients.
          additionalProperties: { type: string, format: date-time }
        recipientCount: { type: integer }
        readCount: { type: integer, description: For the sender only. }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/MessageAction' } }
    MessageAction:
      type: string
      enum: [ mark_read, list_recipients, delete ]
      description: A message is unread exactly while it has mark_read.
    MessageList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageInput:
      type: object
      required: [ audience, subject, body ]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string, minLength: 1, maxLength: 200, format: non-blank, pattern: '\S' }
        body: { type: string, minLength: 1, maxLength: 10000, format: non-blank, pattern: '\S' }
        attachmentIds: { type: array, maxItems: 5, uniqueItems: true, items: { type: string, format: uuid } }
    MessageCount:
      type: object
      required: [ count ]
      properties:
        count: { type: integer }
    MessageRecipient:
      type: object
      required: [ id, displayName, readAt ]
      properties:
        id: { type: string, format: uuid, description: The member's id. }
        displayName: { type: string }
        readAt: { type: string, format: date-time, nullable: true }
    MessageRecipientList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MessageRecipient' } }
        nextCursor: { type: string, nullable: true }
    Attachment:
      type: object
      required: [ id, fileName, contentType, sizeBytes ]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        contentType: { type: string }
        sizeBytes: { type: integer, format: int64 }
