openapi: 3.1.0
info:
  title: Zonebell API
  version: 1.0.0
  description: |
    Accounts, record sync between devices, cloud backups, place search and feedback.

    String lengths count Unicode code points. Responses contain lower-case ids and never a null array.
security:
  - bearerAuth: []

paths:
  /accounts:
    post:
      operationId: createAccount
      summary: Create the account of a sync key if it is absent, and issue a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: A token for the account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /tokens:
    post:
      operationId: createToken
      summary: Issue a token for an existing account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: A token for the account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Erase the account's data and revoke its sync key
      responses:
        '204':
          description: The data is erased. The key and its tokens answer 410 from now on.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /sync/push:
    post:
      operationId: pushRecords
      summary: Store changed records
      description: |
        One transaction of at most 500 records and 8 MB. A record replaces the stored one only when
        its `updatedAt` is later. Invalid records are listed in the response; the others are stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The transaction is committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /sync/pull:
    get:
      operationId: pullRecords
      summary: List up to 1,000 records that were stored after a cursor
      parameters:
        - name: since
          in: query
          description: The `nextSince` of the previous page. Omitted on the first sync.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: One page of records, tombstones included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /sync/events:
    get:
      operationId: streamEvents
      summary: Receive change notifications over a WebSocket
      description: |
        The client sends its bare token as the first message, within 5 seconds. The server sends a
        `SyncEvent` after authentication and whenever the account may have changed, and a ping every
        30 seconds. Close codes: 1001 (the server is shutting down), 1011 (server error), 4401 (the
        token is missing, invalid or expired) and 4410 (the account is deleted).
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /backups:
    get:
      operationId: listBackups
      summary: List the account's backups
      responses:
        '200':
          description: The latest ten backups, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Backup' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '501': { $ref: '#/components/responses/NotConfigured' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    post:
      operationId: uploadBackup
      summary: Store an export file as a backup
      description: The account keeps its latest ten backups; an eleventh replaces the oldest.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  contentMediaType: application/json
                  description: An export file of at most 50 MiB. The part needs no file name or content type.
      responses:
        '201':
          description: The backup is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Backup' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '501': { $ref: '#/components/responses/NotConfigured' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /backups/{backupId}:
    parameters:
      - name: backupId
        in: path
        required: true
        schema: { type: string, format: uuid }
    get:
      operationId: downloadBackup
      summary: Download a backup
      responses:
        '200':
          description: The export file as it was uploaded, in UTF-8.
          content:
            application/octet-stream:
              schema: { type: string }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '501': { $ref: '#/components/responses/NotConfigured' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    delete:
      operationId: deleteBackup
      summary: Delete a backup
      responses:
        '204':
          description: The backup is deleted.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '410': { $ref: '#/components/responses/AccountDeleted' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '501': { $ref: '#/components/responses/NotConfigured' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /feedback:
    post:
      operationId: sendFeedback
      summary: Send a message to the operator
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Feedback' }
      responses:
        '202':
          description: The message is stored and will be delivered.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '501': { $ref: '#/components/responses/NotConfigured' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /places/search:
    get:
      operationId: searchPlaces
      summary: Search cities, airports, stations and landmarks
      security: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string }
        - name: lat
          in: query
          description: With `lon`, ranks nearby places higher.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: language
          in: query
          description: The app's language, such as `ja` or `zh-Hant`.
          schema: { type: string, maxLength: 35 }
      responses:
        '200':
          description: The matching places, best first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Place' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }

  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether the database is reachable
      security: []
      responses:
        '200':
          description: The database is reachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/UnexpectedError' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer

  responses:
    InvalidRequest:
      description: '`invalid_request`: a parameter or the body is malformed.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`: the token or sync key is not accepted.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: '`not_found`: the account has no resource with this id.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    AccountDeleted:
      description: '`account_deleted`: the account is deleted and its sync key is revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    PayloadTooLarge:
      description: '`payload_too_large`: the request exceeds a size limit.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`: the client sent too many requests.'
      headers:
        Retry-After:
          required: true
          description: Seconds until the next request is allowed.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotConfigured:
      description: '`not_configured`: the operator has not enabled this feature.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnexpectedError:
      description: Any other failure, such as `internal_error` or `unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Credentials:
      type: object
      additionalProperties: false
      required: [syncKey]
      properties:
        syncKey:
          type: string
          description: 26 Crockford base32 characters. Case, spaces and hyphens are ignored.

    Session:
      type: object
      required: [accountId, token, expiresAt]
      properties:
        accountId: { type: string, format: uuid }
        token: { type: string, description: An opaque bearer token. }
        expiresAt: { $ref: '#/components/schemas/Instant' }

    # In Go the record arrays stay raw JSON, so that one invalid record does not fail the request.
    PushRequest:
      type: object
      additionalProperties: false
      properties:
        reminders:
          type: array
          items: { $ref: '#/components/schemas/Reminder' }
          x-go-type: '[]json.RawMessage'
          x-go-type-skip-optional-pointer: true
        occurrences:
          type: array
          items: { $ref: '#/components/schemas/Occurrence' }
          x-go-type: '[]json.RawMessage'
          x-go-type-skip-optional-pointer: true
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }
          x-go-type: '[]json.RawMessage'
          x-go-type-skip-optional-pointer: true

    PushResponse:
      type: object
      required: [rejectedRecords]
      properties:
        rejectedRecords:
          type: array
          items: { $ref: '#/components/schemas/RejectedRecord' }

    RejectedRecord:
      type: object
      required: [id, code, message]
      properties:
        id:
          type: string
          description: Empty when the record has no string id.
        code: { type: string, enum: [invalid_record, quota_exceeded] }
        message: { type: string }

    PullResponse:
      type: object
      required: [reminders, occurrences, places, nextSince, hasMore, syncEpoch]
      properties:
        reminders:
          type: array
          items: { $ref: '#/components/schemas/Reminder' }
          x-go-type: '[]json.RawMessage'
        occurrences:
          type: array
          items: { $ref: '#/components/schemas/Occurrence' }
          x-go-type: '[]json.RawMessage'
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }
          x-go-type: '[]json.RawMessage'
        nextSince:
          type: string
          description: The `since` of the next pull. Clients store it unparsed.
        hasMore: { type: boolean }
        syncEpoch:
          type: string
          description: When it changes, the client resets its cursor and pushes every record.

    SyncEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [changed] }

    Backup:
      type: object
      description: The record counts exclude tombstones.
      required:
        - id
        - createdAt
        - byteCount
        - reminderCount
        - occurrenceCount
        - placeCount
      properties:
        id: { type: string, format: uuid }
        createdAt: { $ref: '#/components/schemas/Instant' }
        byteCount: { type: integer, format: int64 }
        reminderCount: { type: integer }
        occurrenceCount: { type: integer }
        placeCount: { type: integer }

    Feedback:
      type: object
      additionalProperties: false
      required: [message]
      properties:
        message:
          type: string
          description: Not blank.
          maxLength: 5000
          pattern: '\S'
        replyAddress:
          type: string
          description: One mail address without a display name. Omitted or empty for no reply.
          maxLength: 254
          x-go-type-skip-optional-pointer: true
        diagnostics:
          type: string
          description: The app version and the Alert check results as plain text, if the user agreed.
          maxLength: 5000
          x-go-type-skip-optional-pointer: true

    Reminder:
      type: object
      additionalProperties: false
      required:
        - id
        - title
        - notes
        - tz
        - wallDate
        - wallTime
        - earlyOffsetsMin
        - recurrence
        - placeId
        - autoDismiss
        - paused
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { type: string, format: uuid }
        title:
          type: string
          maxLength: 120
          description: Empty only in a tombstone.
        notes: { type: string, maxLength: 2000 }
        tz: { $ref: '#/components/schemas/TimeZone' }
        floating: { type: boolean }
        wallDate: { type: string, format: date }
        wallTime: { $ref: '#/components/schemas/WallTime' }
        nextWallDate: { type: [string, 'null'], format: date }
        nextDueUtc: { $ref: '#/components/schemas/NullableInstant' }
        earlyOffsetsMin:
          type: array
          maxItems: 6
          uniqueItems: true
          items: { type: integer, minimum: 5, maximum: 10080 }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        placeId: { type: [string, 'null'], format: uuid }
        autoDismiss: { type: boolean }
        paused: { type: boolean }
        skipCount: { type: integer, minimum: 0, maximum: 2147483647 }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }

    Recurrence:
      type: [object, 'null']
      description: Null for a one-off reminder.
      additionalProperties: false
      required: [freq, interval]
      properties:
        freq: { type: string, enum: [daily, weekly, monthly, yearly] }
        interval: { type: integer, minimum: 1, maximum: 99 }
        weekdays:
          type: array
          description: 1 is Monday. Empty unless `freq` is weekly.
          maxItems: 7
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        monthDay: { type: [integer, 'null'], minimum: 1, maximum: 31 }
        lastDayOfMonth: { type: boolean }
        endDate: { type: [string, 'null'], format: date }

    Occurrence:
      type: object
      additionalProperties: false
      required:
        - id
        - reminderId
        - dueUtc
        - tz
        - titleSnapshot
        - status
        - snoozedUntil
        - resolvedAt
        - updatedAt
        - deleted
      properties:
        id: { type: string, format: uuid }
        reminderId: { type: string, format: uuid }
        dueUtc: { $ref: '#/components/schemas/Instant' }
        tz: { $ref: '#/components/schemas/TimeZone' }
        floating: { type: boolean }
        wallDate: { type: string, format: date }
        wallTime: { $ref: '#/components/schemas/WallTime' }
        titleSnapshot: { type: string, maxLength: 120 }
        status:
          type: string
          enum: [upcoming, pending, done, dismissed, skipped]
        snoozedUntil: { $ref: '#/components/schemas/NullableInstant' }
        resolvedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }

    Place:
      type: object
      description: |
        Search results omit `updatedAt` and `deleted`. A pushed place without `updatedAt` counts as
        updated at the Unix epoch.
      additionalProperties: false
      required: [id, name, address, lat, lon, providerId]
      properties:
        id: { type: string, format: uuid }
        name:
          type: string
          maxLength: 200
          description: Empty only in a tombstone.
        address: { type: string, maxLength: 500 }
        lat:
          type: [number, 'null']
          format: double
          minimum: -90
          maximum: 90
        lon:
          type: [number, 'null']
          format: double
          minimum: -180
          maximum: 180
        providerId: { type: [string, 'null'], maxLength: 200 }
        tz:
          type: [string, 'null']
          maxLength: 64
          pattern: &timeZonePattern '^[A-Za-z0-9_+:-]+(/[A-Za-z0-9_+-]+)*$'
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }

    TimeZone:
      type: string
      description: An IANA id, or an offset such as `GMT+05:30`. Only its syntax is checked.
      maxLength: 64
      pattern: *timeZonePattern

    WallTime:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'

    Instant:
      type: string
      format: date-time
      description: Accepted with any offset or precision; returned in UTC with milliseconds.
      examples: ['2027-01-15T00:00:00.000Z']
      x-go-type: instant.Instant
      x-go-type-import: { path: zonebell/server/internal/instant }

    NullableInstant:
      type: [string, 'null']
      format: date-time
      x-go-type: instant.Instant
      x-go-type-import: { path: zonebell/server/internal/instant }
