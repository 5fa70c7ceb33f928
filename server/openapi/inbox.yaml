paths:
  /requests:
    get:
      operationId: listRequests
      tags: [ inbox ]
      summary: List one tab of the inbox, waiting items first, each group by its latest change
      parameters:
        - { name: tab, in: query, required: true, schema: { $ref: '#/components/schemas/InboxTab' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InboxItemList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /requests/counts:
    get:
      operationId: getRequestCounts
      tags: [ inbox ]
      summary: Count the items that wait for the signed-in member
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RequestCounts' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /requests/{id}:
    get:
      operationId: getRequestDetail
      tags: [ inbox ]
      summary: Get a request with its history
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/RequestKind' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RequestDetail' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    InboxTab:
      type: string
      enum: [ mine, to_me, to_approve ]
    RequestKind:
      type: string
      enum: [ swap, bid, time_off, correction ]
    InboxItemKind:
      type: string
      enum: [ swap, bid, time_off, correction, bid_group ]
    BidGroup:
      type: object
      description: The pending bids on one shift that the approver may decide.
      required: [ shift, bidCount ]
      properties:
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        bidCount: { type: integer }
    InboxItem:
      type: object
      description: Has the one optional field that kind names.
      required: [ kind, id ]
      properties:
        kind: { $ref: '#/components/schemas/InboxItemKind' }
        id: { type: string, format: uuid, description: "The request's id, or the shift's for a bid group." }
        isWaiting:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: In a list, true for an own request that is pending and for an item that awaits the member's action.
        swap: { $ref: '#/components/schemas/SwapRequest' }
        bid: { $ref: '#/components/schemas/Bid' }
        bidGroup: { $ref: '#/components/schemas/BidGroup' }
        timeOff: { $ref: '#/components/schemas/TimeOffRequest' }
        correction: { $ref: '#/components/schemas/Correction' }
    InboxItemList:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }
        nextCursor: { type: string, nullable: true }
    RequestCounts:
      type: object
      required: [ toMe, toApprove ]
      properties:
        toMe: { type: integer }
        toApprove: { type: integer, description: The bids on one shift count once. }
    RequestDetail:
      type: object
      required: [ item, history ]
      properties:
        item: { $ref: '#/components/schemas/InboxItem' }
        history: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' }, description: Oldest first. }
