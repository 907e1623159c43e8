# Written by `npm run openapi`.
openapi: 3.1.0
info:
  title: Limpida
  version: 1.0.0
  description: Money is integer cents. An operation's payload follows the schema
    named after its kind.
paths:
  /v1/operations:
    post:
      summary: Prepare a payment for authorisation
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                accountId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                kind:
                  type: string
                  enum:
                    - transfer
                    - instantTransfer
                    - f24
                    - topUp
                    - vehicleTax
                    - postalSlip
                    - arrowSlip
                    - mav
                    - rav
                    - cbill
                    - riba
                amountCents:
                  type: integer
                  maximum: 99999999999
                  minimum: 1
                payload: {}
                executionDate:
                  type: string
                  format: date
                payeeCheckId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                warningAcknowledged:
                  type: boolean
              required:
                - accountId
                - kind
                - amountCents
                - payload
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: &a1
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  accountId:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  kind:
                    type: string
                    enum:
                      - transfer
                      - instantTransfer
                      - f24
                      - topUp
                      - vehicleTax
                      - postalSlip
                      - arrowSlip
                      - mav
                      - rav
                      - cbill
                      - riba
                  payload: {}
                  details: {}
                  payee:
                    type: string
                  description:
                    type: string
                  amountCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  feeCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  executionDate:
                    type: string
                    format: date
                  status:
                    type: string
                    enum:
                      - awaitingAuth
                      - pending
                      - executed
                      - rejected
                      - failed
                  funds:
                    type: string
                    enum:
                      - untouched
                      - held
                      - released
                      - booked
                  reason:
                    type:
                      - string
                      - "null"
                  reference:
                    type: string
                  providerReference:
                    type:
                      - string
                      - "null"
                  vopResult:
                    type:
                      - string
                      - "null"
                    enum:
                      - match
                      - closeMatch
                      - noMatch
                      - unavailable
                      - null
                  vopSuggestedName:
                    type:
                      - string
                      - "null"
                  warningAcknowledged:
                    type: boolean
                  similarPaymentAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  createdAt:
                    type: string
                    format: date-time
                  authorisedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  settledAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  returnedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  returnReason:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - accountId
                  - kind
                  - payload
                  - details
                  - payee
                  - description
                  - amountCents
                  - feeCents
                  - executionDate
                  - status
                  - funds
                  - reason
                  - reference
                  - providerReference
                  - vopResult
                  - vopSuggestedName
                  - warningAcknowledged
                  - similarPaymentAt
                  - createdAt
                  - authorisedAt
                  - settledAt
                  - returnedAt
                  - returnReason
        default:
          $ref: "#/components/responses/Problem"
    get:
      summary: "List authorised payments: the scheduled group by its day, any other
        newest first"
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
        - name: group
          in: query
          required: false
          schema:
            type: string
            enum:
              - scheduled
              - pending
              - past
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: *a1
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/operations/{id}:
    get:
      summary: Read a payment and its status
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a1
        default:
          $ref: "#/components/responses/Problem"
  /v1/operations/{id}/challenge:
    post:
      summary: Ask for a code, or a text to sign, bound to this payment
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: &a18
              type: object
              properties:
                method:
                  type: string
                  enum:
                    - code
                    - biometric
              required:
                - method
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: &a6
                type: object
                properties:
                  challengeId:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  expiresAt:
                    type: string
                    format: date-time
                  phoneEnding:
                    type: string
                  textToSign:
                    type: string
                required:
                  - challengeId
                  - expiresAt
        default:
          $ref: "#/components/responses/Problem"
  /v1/operations/{id}/authorise:
    post:
      summary: Authorise a payment, holding its money
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: &a5
              type: object
              properties:
                challengeId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                signature:
                  type: string
                  maxLength: 1024
                code:
                  type: string
                  pattern: ^\d{6}$
              required:
                - challengeId
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a1
        default:
          $ref: "#/components/responses/Problem"
  /v1/operations/{id}/cancel:
    post:
      summary: Cancel a payment that is scheduled or not yet authorised
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a1
        default:
          $ref: "#/components/responses/Problem"
  /v1/limits:
    get:
      summary: Read the bank's caps and what remains today
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  today:
                    type: string
                    format: date
                  transferCapCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  dailyCapCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  spentTodayCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  remainingTodayCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                required:
                  - today
                  - transferCapCents
                  - dailyCapCents
                  - spentTodayCents
                  - remainingTodayCents
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts:
    get:
      summary: List the customer's accounts, hidden ones included
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a2
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        customerId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        iban:
                          type: string
                        type:
                          type: string
                          enum:
                            - current
                            - timeDeposit
                        customName:
                          type:
                            - string
                            - "null"
                        colour:
                          type:
                            - string
                            - "null"
                          enum:
                            - blue
                            - teal
                            - amber
                            - violet
                            - coral
                            - green
                            - null
                        hidden:
                          type: boolean
                        availableBalanceCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        accountingBalanceCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        overdraftCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        currency:
                          type: string
                          enum:
                            - EUR
                      required:
                        - id
                        - customerId
                        - iban
                        - type
                        - customName
                        - colour
                        - hidden
                        - availableBalanceCents
                        - accountingBalanceCents
                        - overdraftCents
                        - currency
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}:
    patch:
      summary: Name, colour or hide an account. A blank name removes the name
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customName:
                  type:
                    - string
                    - "null"
                  maxLength: 30
                colour:
                  type: string
                  enum:
                    - blue
                    - teal
                    - amber
                    - violet
                    - coral
                    - green
                hidden:
                  type: boolean
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a2
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}/movements:
    get:
      summary: Search an account's booked and pending movements, newest first
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: search
          in: query
          required: false
          schema:
            type: string
            maxLength: 140
        - name: from
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: to
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: minCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: maxCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: direction
          in: query
          required: false
          schema:
            type: string
            enum:
              - in
              - out
        - name: category
          in: query
          required: false
          schema:
            type: string
            enum:
              - income
              - transfers
              - groceries
              - dining
              - shopping
              - housing
              - utilities
              - phone
              - transport
              - health
              - leisure
              - donations
              - bills
              - taxes
              - cash
              - savings
              - loans
              - fees
              - other
        - name: status
          in: query
          required: false
          schema:
            type: string
            enum:
              - pending
              - booked
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: &a3
                type: object
                properties:
                  items:
                    type: array
                    items: &a4
                      type: object
                      properties:
                        id:
                          type: string
                        accountId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        bookingDate:
                          type: string
                          format: date
                        valueDate:
                          type: string
                          format: date
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        description:
                          type: string
                        counterparty:
                          type:
                            - string
                            - "null"
                        category:
                          type: string
                          enum:
                            - income
                            - transfers
                            - groceries
                            - dining
                            - shopping
                            - housing
                            - utilities
                            - phone
                            - transport
                            - health
                            - leisure
                            - donations
                            - bills
                            - taxes
                            - cash
                            - savings
                            - loans
                            - fees
                            - other
                        operationId:
                          type:
                            - string
                            - "null"
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        pending:
                          type: boolean
                      required:
                        - id
                        - accountId
                        - bookingDate
                        - valueDate
                        - amountCents
                        - description
                        - counterparty
                        - category
                        - operationId
                        - pending
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/movements/latest:
    get:
      summary: List the five newest movements of the accounts that are not hidden
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a3
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}/movements/{movementId}:
    get:
      summary: Read a movement. A pending payment's id still finds it once booked
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: movementId
          in: path
          required: true
          schema:
            type: string
            maxLength: 36
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  accountId:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  bookingDate:
                    type: string
                    format: date
                  valueDate:
                    type: string
                    format: date
                  amountCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  description:
                    type: string
                  counterparty:
                    type:
                      - string
                      - "null"
                  category:
                    type: string
                    enum:
                      - income
                      - transfers
                      - groceries
                      - dining
                      - shopping
                      - housing
                      - utilities
                      - phone
                      - transport
                      - health
                      - leisure
                      - donations
                      - bills
                      - taxes
                      - cash
                      - savings
                      - loans
                      - fees
                      - other
                  operationId:
                    type:
                      - string
                      - "null"
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  pending:
                    type: boolean
                  payment:
                    type:
                      - object
                      - "null"
                    properties:
                      reference:
                        type: string
                      feeCents:
                        type: integer
                        minimum: -99999999999
                        maximum: 99999999999
                    required:
                      - reference
                      - feeCents
                required:
                  - id
                  - accountId
                  - bookingDate
                  - valueDate
                  - amountCents
                  - description
                  - counterparty
                  - category
                  - operationId
                  - pending
                  - payment
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}/months:
    get:
      summary: Sum up the six months that end with that of `until`, oldest first
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: until
          in: query
          required: false
          schema:
            type: string
            format: date
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        month:
                          type: string
                          format: date
                        inCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        outCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        spending:
                          type: array
                          items:
                            type: object
                            properties:
                              category:
                                type: string
                                enum:
                                  - income
                                  - transfers
                                  - groceries
                                  - dining
                                  - shopping
                                  - housing
                                  - utilities
                                  - phone
                                  - transport
                                  - health
                                  - leisure
                                  - donations
                                  - bills
                                  - taxes
                                  - cash
                                  - savings
                                  - loans
                                  - fees
                                  - other
                              amountCents:
                                type: integer
                                minimum: -99999999999
                                maximum: 99999999999
                            required:
                              - category
                              - amountCents
                      required:
                        - month
                        - inCents
                        - outCents
                        - spending
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}/statement.pdf:
    get:
      summary: Get the booked movements that pass the filter as a statement
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: search
          in: query
          required: false
          schema:
            type: string
            maxLength: 140
        - name: from
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: to
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: minCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: maxCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: direction
          in: query
          required: false
          schema:
            type: string
            enum:
              - in
              - out
        - name: category
          in: query
          required: false
          schema:
            type: string
            enum:
              - income
              - transfers
              - groceries
              - dining
              - shopping
              - housing
              - utilities
              - phone
              - transport
              - health
              - leisure
              - donations
              - bills
              - taxes
              - cash
              - savings
              - loans
              - fees
              - other
        - name: language
          in: query
          required: false
          schema:
            type: string
            enum:
              - it
              - en
      responses:
        "200":
          description: Done
          content:
            application/pdf: {}
        default:
          $ref: "#/components/responses/Problem"
  /v1/accounts/{id}/movements.csv:
    get:
      summary: Get the booked movements that pass the filter for a spreadsheet
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: search
          in: query
          required: false
          schema:
            type: string
            maxLength: 140
        - name: from
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: to
          in: query
          required: false
          schema:
            type: string
            format: date
        - name: minCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: maxCents
          in: query
          required: false
          schema:
            type: integer
            minimum: 0
            maximum: 99999999999
        - name: direction
          in: query
          required: false
          schema:
            type: string
            enum:
              - in
              - out
        - name: category
          in: query
          required: false
          schema:
            type: string
            enum:
              - income
              - transfers
              - groceries
              - dining
              - shopping
              - housing
              - utilities
              - phone
              - transport
              - health
              - leisure
              - donations
              - bills
              - taxes
              - cash
              - savings
              - loans
              - fees
              - other
        - name: language
          in: query
          required: false
          schema:
            type: string
            enum:
              - it
              - en
      responses:
        "200":
          description: Done
          content:
            text/csv: {}
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/accounts:
    post:
      summary: Open an account
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customerId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                type:
                  type: string
                  enum:
                    - current
                    - timeDeposit
                overdraftCents:
                  type: integer
                  maximum: 99999999999
                  minimum: 0
              required:
                - customerId
                - type
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  iban:
                    type: string
                required:
                  - id
                  - iban
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/accounts/{id}/movements:
    post:
      summary: Book a movement that was made elsewhere, such as a card payment
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                amountCents:
                  type: integer
                  not:
                    enum:
                      - 0
                  minimum: -99999999999
                  maximum: 99999999999
                description:
                  type: string
                  maxLength: 140
                counterparty:
                  type:
                    - string
                    - "null"
                  maxLength: 140
                category:
                  type: string
                  enum:
                    - income
                    - transfers
                    - groceries
                    - dining
                    - shopping
                    - housing
                    - utilities
                    - phone
                    - transport
                    - health
                    - leisure
                    - donations
                    - bills
                    - taxes
                    - cash
                    - savings
                    - loans
                    - fees
                    - other
                bookingDate:
                  type: string
                  format: date
                valueDate:
                  type: string
                  format: date
              required:
                - amountCents
                - description
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a4
        default:
          $ref: "#/components/responses/Problem"
  /v1/payee-checks:
    post:
      summary: Ask the payee's bank whether a name matches an IBAN
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  maxLength: 140
                iban:
                  type: string
              required:
                - name
                - iban
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  result:
                    type: string
                    enum:
                      - match
                      - closeMatch
                      - noMatch
                      - unavailable
                  suggestedName:
                    type: string
                  instantReachable:
                    type: boolean
                  bankName:
                    type: string
                required:
                  - id
                  - result
                  - instantReachable
        default:
          $ref: "#/components/responses/Problem"
  /v1/recent-payees:
    get:
      summary: List the payees of the latest transfers
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        iban:
                          type: string
                        lastPaidAt:
                          type: string
                          format: date-time
                      required:
                        - name
                        - iban
                        - lastPaidAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/instant-limits:
    get:
      summary: Read the customer's own limits on instant transfers
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  perPaymentCents:
                    type:
                      - "null"
                      - integer
                    minimum: 1
                    maximum: 1500000
                  perDayCents:
                    type:
                      - "null"
                      - integer
                    minimum: 1
                    maximum: 3000000
                  sentTodayCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  unansweredId:
                    type:
                      - string
                      - "null"
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                required:
                  - perPaymentCents
                  - perDayCents
                  - sentTodayCents
                  - unansweredId
        default:
          $ref: "#/components/responses/Problem"
    put:
      summary: Set the limits; raising either needs a proof
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                perPaymentCents:
                  type:
                    - "null"
                    - integer
                  minimum: 1
                  maximum: 1500000
                perDayCents:
                  type:
                    - "null"
                    - integer
                  minimum: 1
                  maximum: 3000000
                proof: *a5
              required:
                - perPaymentCents
                - perDayCents
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/instant-limits/challenge:
    post:
      summary: Ask for a code, or a text to sign, bound to higher limits
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                method:
                  type: string
                  enum:
                    - code
                    - biometric
                perPaymentCents:
                  type:
                    - "null"
                    - integer
                  minimum: 1
                  maximum: 1500000
                perDayCents:
                  type:
                    - "null"
                    - integer
                  minimum: 1
                  maximum: 3000000
              required:
                - method
                - perPaymentCents
                - perDayCents
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/transfer-returns:
    post:
      summary: Credit a transfer that the payee's bank sent back
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reference:
                  type: string
                  maxLength: 35
                reason:
                  type: string
                  maxLength: 4
                  pattern: ^[A-Z\d]{4}$
              required:
                - reference
                - reason
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: &a15
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                required:
                  - id
        default:
          $ref: "#/components/responses/Problem"
  /sepa/v1/transfers:
    post:
      summary: Take a pacs.008, and answer with a pacs.002
      tags:
        - network
      security:
        - network: []
      requestBody:
        required: true
        content:
          application/xml: {}
      responses:
        "200":
          description: Done
          content:
            application/xml: {}
        default:
          $ref: "#/components/responses/Problem"
  /sepa/v1/status-requests:
    post:
      summary: Take a pacs.028, and answer with a pacs.002
      tags:
        - network
      security:
        - network: []
      requestBody:
        required: true
        content:
          application/xml: {}
      responses:
        "200":
          description: Done
          content:
            application/xml: {}
        default:
          $ref: "#/components/responses/Problem"
  /sepa/v1/status-reports:
    post:
      summary: Take a late pacs.002 about a transfer that this bank sent
      tags:
        - network
      security:
        - network: []
      requestBody:
        required: true
        content:
          application/xml: {}
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /vop/v1/payee-verifications:
    post:
      summary: Answer another bank's Verification of Payee
      tags:
        - network
      security:
        - network: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                party:
                  type: object
                  properties:
                    name:
                      type: string
                      maxLength: 140
                      pattern: ^\S
                    identification:
                      type: object
                      properties:
                        organisationId:
                          type: object
                          properties:
                            lei:
                              type: string
                              pattern: ^[A-Z\d]{18}\d\d$
                            anyBIC:
                              type: string
                              pattern: ^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}(?:[A-Z\d]{3})?$
                            others:
                              type: array
                              items:
                                type: object
                                properties:
                                  identification:
                                    type: string
                                    maxLength: 256
                                  schemeNameCode:
                                    type: string
                                    maxLength: 4
                                  schemeNameProprietary:
                                    type: string
                                    maxLength: 35
                                  issuer:
                                    type: string
                                    maxLength: 35
                                required:
                                  - identification
                              maxItems: 1
                              minItems: 1
                      required:
                        - organisationId
                partyAccount:
                  type: object
                  properties:
                    iban:
                      type: string
                      pattern: ^[A-Z\d]+$
                  required:
                    - iban
                partyAgent: &a7
                  type: object
                  properties:
                    financialInstitutionId:
                      type: object
                      properties:
                        bicfi:
                          type: string
                          pattern: ^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}(?:[A-Z\d]{3})?$
                      required:
                        - bicfi
                  required:
                    - financialInstitutionId
                requestingAgent: *a7
                unstructuredRemittanceInformation:
                  type: array
                  items:
                    type: string
                    maxLength: 140
                  maxItems: 1
                  minItems: 1
              required:
                - party
                - partyAccount
                - partyAgent
                - requestingAgent
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  partyNameMatch:
                    type: string
                    enum:
                      - MTCH
                      - CMTC
                      - NMTC
                      - NOAP
                  partyIdMatch:
                    type: string
                    enum:
                      - MTCH
                      - NMTC
                      - NOAP
                  matchedName:
                    type: string
                    maxLength: 140
        default:
          $ref: "#/components/responses/Problem"
  /v1/auth/sign-in:
    post:
      summary: Check a customer code and password, and send a one-time code
      tags:
        - public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customerCode:
                  type: string
                  pattern: ^\d{8}$
                password:
                  type: string
                  maxLength: 128
                language:
                  type: string
                  enum:
                    - it
                    - en
              required:
                - customerCode
                - password
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/auth/resend:
    post:
      summary: Send a new code for a sign-in under way
      tags:
        - public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                challengeId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                language:
                  type: string
                  enum:
                    - it
                    - en
              required:
                - challengeId
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/auth/verify:
    post:
      summary: Exchange the one-time code for an access token
      tags:
        - public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                challengeId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                code:
                  type: string
                  pattern: ^\d{6}$
              required:
                - challengeId
                - code
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  expiresAt:
                    type: string
                    format: date-time
                  customer: &a14
                    type: object
                    properties:
                      id:
                        type: string
                        pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                      customerCode:
                        type: string
                        pattern: ^\d{8}$
                      fullName:
                        type: string
                      taxCode:
                        type: string
                      phone:
                        type: string
                      email:
                        type: string
                      biometricsEnabled:
                        type: boolean
                      language:
                        type: string
                        enum:
                          - it
                          - en
                      theme:
                        type: string
                        enum:
                          - light
                          - dark
                          - system
                      accent:
                        type: string
                        enum:
                          - blue
                          - teal
                          - green
                          - violet
                          - terracotta
                          - slate
                    required:
                      - id
                      - customerCode
                      - fullName
                      - taxCode
                      - phone
                      - email
                      - biometricsEnabled
                      - language
                      - theme
                      - accent
                required:
                  - accessToken
                  - expiresAt
                  - customer
        default:
          $ref: "#/components/responses/Problem"
  /v1/auth/keep-alive:
    post:
      summary: Report real use, so that the token lives five more minutes
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  expiresAt:
                    type: string
                    format: date-time
                required:
                  - expiresAt
        default:
          $ref: "#/components/responses/Problem"
  /v1/auth/sign-out:
    post:
      summary: End this sign-in
      tags:
        - customer
      security:
        - customer: []
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/operations/{id}/receipt:
    get:
      summary: Get a payment's receipt, by default in the customer's language
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: language
          in: query
          required: false
          schema:
            type: string
            enum:
              - it
              - en
      responses:
        "200":
          description: Done
          content:
            application/pdf: {}
        default:
          $ref: "#/components/responses/Problem"
  /v1/riba-bills:
    get:
      summary: List the RiBa bills of the last two years and those to come, by due date
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a8
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        accountId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        number:
                          type: string
                        creditor:
                          type: string
                        creditorTaxCode:
                          type: string
                        description:
                          type: string
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        dueDate:
                          type: string
                          format: date
                        status:
                          type: string
                          enum:
                            - due
                            - paid
                            - refused
                            - expired
                        operationId:
                          type:
                            - string
                            - "null"
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        unconfirmed:
                          type: boolean
                      required:
                        - id
                        - accountId
                        - number
                        - creditor
                        - creditorTaxCode
                        - description
                        - amountCents
                        - dueDate
                        - status
                        - operationId
                        - unconfirmed
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/riba-bills/{id}/refuse:
    post:
      summary: Refuse a RiBa bill that is still due
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a8
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/riba-bills:
    post:
      summary: Present a RiBa bill to a customer
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                accountId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                number:
                  type: string
                  pattern: ^\d{10}$
                creditor:
                  type: string
                  maxLength: 70
                creditorTaxCode:
                  type: string
                description:
                  type: string
                  maxLength: 80
                amountCents:
                  type: integer
                  maximum: 99999999999
                  minimum: 1
                dueDate:
                  type: string
                  format: date
              required:
                - accountId
                - number
                - creditor
                - creditorTaxCode
                - description
                - amountCents
                - dueDate
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a8
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/riba-bills/{id}:
    get:
      summary: Read what became of a RiBa bill, to send a refused or expired one back
        unpaid
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a8
        default:
          $ref: "#/components/responses/Problem"
  /v1/mandates:
    get:
      summary: List the direct debit mandates
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a9
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        accountId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        creditor:
                          type: string
                        creditorId:
                          type: string
                        mandateRef:
                          type: string
                        category:
                          type: string
                          enum:
                            - income
                            - transfers
                            - groceries
                            - dining
                            - shopping
                            - housing
                            - utilities
                            - phone
                            - transport
                            - health
                            - leisure
                            - donations
                            - bills
                            - taxes
                            - cash
                            - savings
                            - loans
                            - fees
                            - other
                        signedOn:
                          type: string
                          format: date
                        status:
                          type: string
                          enum:
                            - active
                            - revoked
                        revokedAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                      required:
                        - id
                        - accountId
                        - creditor
                        - creditorId
                        - mandateRef
                        - category
                        - signedOn
                        - status
                        - revokedAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/mandates/{id}:
    get:
      summary: Read a mandate with its debits of the last two years, newest first
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  accountId:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  creditor:
                    type: string
                  creditorId:
                    type: string
                  mandateRef:
                    type: string
                  category:
                    type: string
                    enum:
                      - income
                      - transfers
                      - groceries
                      - dining
                      - shopping
                      - housing
                      - utilities
                      - phone
                      - transport
                      - health
                      - leisure
                      - donations
                      - bills
                      - taxes
                      - cash
                      - savings
                      - loans
                      - fees
                      - other
                  signedOn:
                    type: string
                    format: date
                  status:
                    type: string
                    enum:
                      - active
                      - revoked
                  revokedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  debits:
                    type: array
                    items: &a10
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        description:
                          type: string
                        date:
                          type: string
                          format: date
                        refusal:
                          type:
                            - string
                            - "null"
                          enum:
                            - mandateRevoked
                            - insufficientFunds
                            - null
                      required:
                        - id
                        - amountCents
                        - description
                        - date
                        - refusal
                required:
                  - id
                  - accountId
                  - creditor
                  - creditorId
                  - mandateRef
                  - category
                  - signedOn
                  - status
                  - revokedAt
                  - debits
        default:
          $ref: "#/components/responses/Problem"
  /v1/mandates/{id}/revoke:
    post:
      summary: Revoke a mandate, so that nothing more is collected under it
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a9
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/mandates:
    post:
      summary: Register a direct debit mandate
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                accountId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                creditor:
                  type: string
                  maxLength: 70
                creditorId:
                  type: string
                  maxLength: 35
                mandateRef:
                  type: string
                  maxLength: 35
                signedOn:
                  type: string
                  format: date
                category:
                  type: string
                  enum:
                    - income
                    - transfers
                    - groceries
                    - dining
                    - shopping
                    - housing
                    - utilities
                    - phone
                    - transport
                    - health
                    - leisure
                    - donations
                    - bills
                    - taxes
                    - cash
                    - savings
                    - loans
                    - fees
                    - other
              required:
                - accountId
                - creditor
                - creditorId
                - mandateRef
                - signedOn
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a9
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/mandates/{id}/debits:
    post:
      summary: Collect a direct debit, unless its mandate is revoked or funds are short
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                amountCents:
                  type: integer
                  maximum: 99999999999
                  minimum: 1
                description:
                  type: string
                  maxLength: 140
                bookingDate:
                  type: string
                  format: date
              required:
                - amountCents
                - description
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a10
        default:
          $ref: "#/components/responses/Problem"
  /v1/upcoming-payments:
    get:
      summary: List scheduled payments and due RiBa bills, soonest first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        kind:
                          type: string
                          enum:
                            - transfer
                            - instantTransfer
                            - f24
                            - topUp
                            - vehicleTax
                            - postalSlip
                            - arrowSlip
                            - mav
                            - rav
                            - cbill
                            - riba
                        accountId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        payee:
                          type: string
                        description:
                          type: string
                        date:
                          type: string
                          format: date
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                      required:
                        - id
                        - kind
                        - accountId
                        - payee
                        - description
                        - date
                        - amountCents
                  nextCursor:
                    type: string
                  today:
                    type: string
                    format: date
                required:
                  - items
                  - today
        default:
          $ref: "#/components/responses/Problem"
  /v1/loan-book:
    get:
      summary: Read what the bank lends to each sector, which is null until it is
        published
      tags:
        - public
      security: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  loanBook:
                    type:
                      - object
                      - "null"
                    properties:
                      asOf:
                        type: string
                        format: date
                      sectors:
                        type: array
                        items: &a11
                          type: object
                          properties:
                            sector:
                              type: string
                              enum:
                                - socialCooperation
                                - renewableEnergy
                                - organicFarming
                                - culture
                                - internationalCooperation
                                - environment
                            lentCents:
                              type: integer
                              minimum: 0
                              maximum: 100000000000000
                            loanCount:
                              type: integer
                              minimum: 0
                              maximum: 100000000
                          required:
                            - sector
                            - lentCents
                            - loanCount
                        maxItems: 6
                        minItems: 6
                    required:
                      - asOf
                      - sectors
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/loan-book:
    put:
      summary: Publish what the bank lends to each of the six sectors; the latest date
        is shown
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                asOf:
                  type: string
                  format: date
                sectors:
                  type: array
                  items: *a11
                  maxItems: 6
                  minItems: 6
              required:
                - asOf
                - sectors
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/articles:
    get:
      summary: List articles and funded-project stories, newest first
      tags:
        - public
      security: []
      parameters:
        - name: language
          in: query
          required: true
          schema:
            type: string
            enum:
              - it
              - en
            default: it
        - name: kind
          in: query
          required: false
          schema:
            type: string
            enum:
              - project
              - article
        - name: category
          in: query
          required: false
          schema:
            type: string
            enum:
              - socialCooperation
              - renewableEnergy
              - organicFarming
              - culture
              - internationalCooperation
              - environment
              - ethicalFinance
        - name: search
          in: query
          required: false
          schema:
            type: string
            maxLength: 100
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          maxLength: 80
                          pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
                        title:
                          type: string
                        summary:
                          type: string
                        body:
                          type: string
                        category:
                          type: string
                          enum:
                            - socialCooperation
                            - renewableEnergy
                            - organicFarming
                            - culture
                            - internationalCooperation
                            - environment
                            - ethicalFinance
                        imageUrl:
                          type: string
                        publishedAt:
                          type: string
                          format: date-time
                        project: &a12
                          type:
                            - object
                            - "null"
                          properties:
                            borrower:
                              type: string
                              maxLength: 100
                            place:
                              type: string
                              maxLength: 70
                            lentCents:
                              type: integer
                              maximum: 99999999999
                              minimum: 1
                          required:
                            - borrower
                            - place
                            - lentCents
                      required:
                        - id
                        - title
                        - summary
                        - body
                        - category
                        - imageUrl
                        - publishedAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/article-images/{hash}:
    get:
      summary: Fetch an article's PNG or JPEG picture
      tags:
        - public
      security: []
      parameters:
        - name: hash
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{64}$
      responses:
        "200":
          description: Done
          content:
            image/*: {}
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/articles/{id}:
    put:
      summary: Publish or replace an article or a funded-project story
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: object
                  properties:
                    it:
                      type: string
                      maxLength: 120
                    en:
                      type: string
                      maxLength: 120
                  required:
                    - it
                    - en
                summary: &a13
                  type: object
                  properties:
                    it:
                      type: string
                      maxLength: 280
                    en:
                      type: string
                      maxLength: 280
                  required:
                    - it
                    - en
                body:
                  type: object
                  properties:
                    it:
                      type: string
                      maxLength: 20000
                    en:
                      type: string
                      maxLength: 20000
                  required:
                    - it
                    - en
                category:
                  type: string
                  enum:
                    - socialCooperation
                    - renewableEnergy
                    - organicFarming
                    - culture
                    - internationalCooperation
                    - environment
                    - ethicalFinance
                project: *a12
                imageBase64:
                  type: string
                  maxLength: 2000000
                publishedAt:
                  type: string
                  format: date-time
              required:
                - title
                - summary
                - body
                - category
                - imageBase64
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Withdraw an article
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/branches:
    get:
      summary: List branches and advisers by city
      tags:
        - public
      security: []
      parameters:
        - name: language
          in: query
          required: true
          schema:
            type: string
            enum:
              - it
              - en
            default: it
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          maxLength: 80
                          pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
                        name:
                          type: string
                          maxLength: 70
                        kind:
                          type: string
                          enum:
                            - branch
                            - adviser
                        city:
                          type: string
                          maxLength: 70
                        address:
                          type: string
                          maxLength: 140
                        phone:
                          type: string
                          pattern: ^\+?\d[\d ]{2,22}$
                        lat:
                          type: number
                          minimum: -90
                          maximum: 90
                        lng:
                          type: number
                          minimum: -180
                          maximum: 180
                        hours:
                          type: string
                          maxLength: 140
                      required:
                        - id
                        - name
                        - kind
                        - city
                        - address
                        - phone
                        - lat
                        - lng
                        - hours
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/branches/{id}:
    put:
      summary: Publish or replace a branch or an adviser
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  maxLength: 70
                kind:
                  type: string
                  enum:
                    - branch
                    - adviser
                city:
                  type: string
                  maxLength: 70
                address:
                  type: string
                  maxLength: 140
                phone:
                  type: string
                  pattern: ^\+?\d[\d ]{2,22}$
                lat:
                  type: number
                  minimum: -90
                  maximum: 90
                lng:
                  type: number
                  minimum: -180
                  maximum: 180
                hours:
                  type: object
                  properties:
                    it:
                      type: string
                      maxLength: 140
                    en:
                      type: string
                      maxLength: 140
                  required:
                    - it
                    - en
              required:
                - name
                - kind
                - city
                - address
                - phone
                - lat
                - lng
                - hours
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Withdraw a branch or an adviser
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/contacts:
    get:
      summary: List the ways to reach the bank
      tags:
        - public
      security: []
      parameters:
        - name: language
          in: query
          required: true
          schema:
            type: string
            enum:
              - it
              - en
            default: it
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        kind:
                          type: string
                          enum:
                            - emergency
                            - phone
                            - email
                            - post
                        label:
                          type: string
                          maxLength: 70
                        value:
                          type: string
                          pattern: ^\+?\d[\d ]{2,22}$
                        note:
                          type: string
                          maxLength: 200
                      required:
                        - kind
                        - label
                        - value
                        - note
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/contacts:
    put:
      summary: Replace the ways to reach the bank
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                items:
                  type: array
                  items:
                    type: object
                    properties:
                      kind:
                        type: string
                        enum:
                          - emergency
                          - phone
                          - email
                          - post
                      value:
                        type: string
                        pattern: ^\+?\d[\d ]{2,22}$
                      label:
                        type: object
                        properties:
                          it:
                            type: string
                            maxLength: 70
                          en:
                            type: string
                            maxLength: 70
                        required:
                          - it
                          - en
                      note:
                        type: object
                        properties:
                          it:
                            type: string
                            maxLength: 200
                          en:
                            type: string
                            maxLength: 200
                        required:
                          - it
                          - en
                    required:
                      - kind
                      - value
                      - label
                      - note
                  minItems: 1
                  maxItems: 12
              required:
                - items
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/service-notices:
    get:
      summary: List the service notices in force
      tags:
        - public
      security: []
      parameters:
        - name: language
          in: query
          required: true
          schema:
            type: string
            enum:
              - it
              - en
            default: it
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          maxLength: 80
                          pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
                        tone:
                          type: string
                          enum:
                            - info
                            - warning
                        text:
                          type: string
                          maxLength: 280
                      required:
                        - id
                        - tone
                        - text
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/service-notices/{id}:
    put:
      summary: Show a notice on Home and Welcome, at once and until withdrawn unless
        times are given
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                tone:
                  type: string
                  enum:
                    - info
                    - warning
                text: *a13
                startsAt:
                  type: string
                  format: date-time
                endsAt:
                  type: string
                  format: date-time
              required:
                - tone
                - text
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Withdraw a service notice
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            maxLength: 80
            pattern: ^[a-z\d]+(?:-[a-z\d]+)*$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/me:
    get:
      summary: Read the signed-in customer
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a14
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers:
    post:
      summary: Create a customer
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customerCode:
                  type: string
                  pattern: ^\d{8}$
                password:
                  type: string
                  minLength: 8
                  maxLength: 128
                fullName:
                  type: string
                  maxLength: 140
                taxCode:
                  type: string
                phone:
                  type: string
                email:
                  type: string
                  maxLength: 254
                  format: email
                language:
                  type: string
                  enum:
                    - it
                    - en
              required:
                - customerCode
                - password
                - fullName
                - taxCode
                - phone
                - email
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a15
        default:
          $ref: "#/components/responses/Problem"
  /v1/instruments:
    get:
      summary: List what can be bought today
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a16
                      type: object
                      properties:
                        instrumentType:
                          type: string
                          enum:
                            - fund
                            - govBond
                            - bankBond
                            - bankShare
                        name:
                          type: string
                          maxLength: 70
                        description: &a19
                          type: object
                          properties:
                            it:
                              type: string
                              maxLength: 600
                            en:
                              type: string
                              maxLength: 600
                          required:
                            - it
                            - en
                        riskLevel:
                          type: integer
                          minimum: 1
                          maximum: 7
                        tradable:
                          type: boolean
                        bond: &a20
                          type:
                            - object
                            - "null"
                          properties:
                            couponRate:
                              type: string
                              pattern: ^\d{1,2}(\.\d{1,4})?$
                            couponsPerYear:
                              type: number
                              enum:
                                - 1
                                - 2
                                - 4
                            maturityDate:
                              type: string
                              format: date
                          required:
                            - couponRate
                            - couponsPerYear
                            - maturityDate
                        isin:
                          type: string
                          maxLength: 40
                        lastPrice:
                          type: string
                          pattern: ^\d{1,5}(\.\d{1,6})?$
                        priceDate:
                          type: string
                          format: date
                      required:
                        - instrumentType
                        - name
                        - description
                        - riskLevel
                        - tradable
                        - isin
                        - lastPrice
                        - priceDate
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/instruments/{isin}:
    get:
      summary: Read an instrument and its last price
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: isin
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a16
        default:
          $ref: "#/components/responses/Problem"
  /v1/instruments/{isin}/prices:
    get:
      summary: List an instrument's prices up to the last, oldest first, thinned for a
        chart
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: isin
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
        - name: range
          in: query
          required: true
          schema:
            type: string
            enum:
              - 1m
              - 6m
              - 1y
              - 3y
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a21
                      type: object
                      properties:
                        day:
                          type: string
                          format: date
                        price:
                          type: string
                          pattern: ^\d{1,5}(\.\d{1,6})?$
                      required:
                        - day
                        - price
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/positions:
    get:
      summary: List what the customer holds, most valuable first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        customerId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        isin:
                          type: string
                          maxLength: 40
                        instrumentType:
                          type: string
                          enum:
                            - fund
                            - govBond
                            - bankBond
                            - bankShare
                        name:
                          type: string
                        quantity:
                          type: string
                          pattern: ^\d{1,8}(\.\d{1,3})?$
                        sellableQuantity:
                          type: string
                        avgPrice:
                          type: string
                          pattern: ^\d{1,5}(\.\d{1,6})?$
                        lastPrice:
                          type: string
                          pattern: ^\d{1,5}(\.\d{1,6})?$
                        priceDate:
                          type: string
                          format: date
                        valueCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        costCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                      required:
                        - id
                        - customerId
                        - isin
                        - instrumentType
                        - name
                        - quantity
                        - sellableQuantity
                        - avgPrice
                        - lastPrice
                        - priceDate
                        - valueCents
                        - costCents
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/pension-fund:
    get:
      summary: Read the customer's pension fund, which is null for a non-member
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  pensionFund:
                    type:
                      - object
                      - "null"
                    properties:
                      line:
                        type: string
                        enum:
                          - guaranteed
                          - prudent
                          - balanced
                          - growth
                      joinedOn:
                        type: string
                        format: date
                      valuedOn:
                        type: string
                        format: date
                      balanceCents:
                        type: integer
                        maximum: 99999999999
                        minimum: 0
                      contributions: &a22
                        type: object
                        properties:
                          memberCents:
                            type: integer
                            maximum: 99999999999
                            minimum: 0
                          employerCents:
                            type: integer
                            maximum: 99999999999
                            minimum: 0
                          severanceCents:
                            type: integer
                            maximum: 99999999999
                            minimum: 0
                        required:
                          - memberCents
                          - employerCents
                          - severanceCents
                      history:
                        type: array
                        items: &a23
                          type: object
                          properties:
                            day:
                              type: string
                              format: date
                            balanceCents:
                              type: integer
                              maximum: 99999999999
                              minimum: 0
                          required:
                            - day
                            - balanceCents
                        maxItems: 600
                      customerId:
                        type: string
                        pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                      contributionsCents:
                        type: integer
                        minimum: -99999999999
                        maximum: 99999999999
                    required:
                      - line
                      - joinedOn
                      - valuedOn
                      - balanceCents
                      - contributions
                      - history
                      - customerId
                      - contributionsCents
        default:
          $ref: "#/components/responses/Problem"
  /v1/orders:
    post:
      summary: Prepare a market order for authorisation, with its estimate and fee
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                accountId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                positionIsin:
                  type: string
                  maxLength: 40
                side:
                  type: string
                  enum:
                    - buy
                    - sell
                quantity:
                  type: string
                  pattern: ^\d{1,8}(\.\d{1,3})?$
              required:
                - accountId
                - positionIsin
                - side
                - quantity
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: &a17
                type: object
                properties:
                  accountId:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  positionIsin:
                    type: string
                    maxLength: 40
                  side:
                    type: string
                    enum:
                      - buy
                      - sell
                  quantity:
                    type: string
                    pattern: ^\d{1,8}(\.\d{1,3})?$
                  id:
                    type: string
                    pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                  reference:
                    type: string
                  name:
                    type: string
                  instrumentType:
                    type: string
                    enum:
                      - fund
                      - govBond
                      - bankBond
                      - bankShare
                  status:
                    type: string
                    enum:
                      - awaitingAuth
                      - submitted
                      - filled
                      - cancelled
                      - rejected
                  reason:
                    type:
                      - string
                      - "null"
                    enum:
                      - priceAboveLimit
                      - notTraded
                      - noCounterparty
                      - tooManyWrongCodes
                      - null
                  price:
                    type: string
                    pattern: ^\d{1,5}(\.\d{1,6})?$
                  valueCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  accruedCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  feeCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  totalCents:
                    type: integer
                    minimum: -99999999999
                    maximum: 99999999999
                  limitPrice:
                    type:
                      - string
                      - "null"
                  maxCents:
                    type:
                      - "null"
                      - integer
                    minimum: -99999999999
                    maximum: 99999999999
                  settlementDate:
                    type: string
                    format: date
                  createdAt:
                    type: string
                    format: date-time
                  submittedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  cancelRequestedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                  endedAt:
                    type:
                      - string
                      - "null"
                    format: date-time
                required:
                  - accountId
                  - positionIsin
                  - side
                  - quantity
                  - id
                  - reference
                  - name
                  - instrumentType
                  - status
                  - reason
                  - price
                  - valueCents
                  - accruedCents
                  - feeCents
                  - totalCents
                  - limitPrice
                  - maxCents
                  - settlementDate
                  - createdAt
                  - submittedAt
                  - cancelRequestedAt
                  - endedAt
        default:
          $ref: "#/components/responses/Problem"
    get:
      summary: List authorised orders, newest first
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: *a17
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/orders/{id}:
    get:
      summary: Read an order and its status
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a17
        default:
          $ref: "#/components/responses/Problem"
  /v1/orders/{id}/challenge:
    post:
      summary: Ask for a code, or a text to sign, bound to this order
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: *a18
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/orders/{id}/authorise:
    post:
      summary: Submit an order, holding its money or its units
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: *a5
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a17
        default:
          $ref: "#/components/responses/Problem"
  /v1/orders/{id}/cancel:
    post:
      summary: Cancel an order; it stays submitted until the market confirms
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a17
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/instruments/{isin}:
    put:
      summary: Add or change an instrument; customers see it once it has a price
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: isin
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                instrumentType:
                  type: string
                  enum:
                    - fund
                    - govBond
                    - bankBond
                    - bankShare
                name:
                  type: string
                  maxLength: 70
                description: *a19
                riskLevel:
                  type: integer
                  minimum: 1
                  maximum: 7
                tradable:
                  type: boolean
                bond: *a20
              required:
                - instrumentType
                - name
                - description
                - riskLevel
                - tradable
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/instruments/{isin}/prices:
    put:
      summary: Add or correct an instrument's daily prices
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: isin
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                items:
                  type: array
                  items: *a21
                  minItems: 1
                  maxItems: 2000
              required:
                - items
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers/{id}/position-transfers:
    post:
      summary: Bring in units held from before, or take out units redeemed or moved away
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                isin:
                  type: string
                  maxLength: 40
                direction:
                  type: string
                  enum:
                    - in
                    - out
                quantity:
                  type: string
                  pattern: ^\d{1,8}(\.\d{1,3})?$
                price:
                  type: string
                  pattern: ^\d{1,5}(\.\d{1,6})?$
              required:
                - isin
                - direction
                - quantity
                - price
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers/{id}/pension-fund:
    put:
      summary: Replace a customer's pension fund statement
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                line:
                  type: string
                  enum:
                    - guaranteed
                    - prudent
                    - balanced
                    - growth
                joinedOn:
                  type: string
                  format: date
                valuedOn:
                  type: string
                  format: date
                balanceCents:
                  type: integer
                  maximum: 99999999999
                  minimum: 0
                contributions: *a22
                history:
                  type: array
                  items: *a23
                  maxItems: 600
              required:
                - line
                - joinedOn
                - valuedOn
                - balanceCents
                - contributions
                - history
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/offers:
    get:
      summary: Read the rates and conditions of the products on sale
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  currentAccount: &a25
                    type: object
                    properties:
                      plans:
                        type: array
                        items:
                          type: object
                          properties:
                            plan:
                              type: string
                              enum:
                                - essential
                                - complete
                            monthlyFeeCents:
                              type: integer
                              minimum: 0
                              maximum: 20000
                            withdrawalFeeCents:
                              type: integer
                              minimum: 0
                              maximum: 20000
                            branchTransferFeeCents:
                              type: integer
                              minimum: 0
                              maximum: 20000
                          required:
                            - plan
                            - monthlyFeeCents
                            - withdrawalFeeCents
                            - branchTransferFeeCents
                        minItems: 1
                        maxItems: 12
                    required:
                      - plans
                  timeDeposit: &a26
                    type: object
                    properties:
                      minCents:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      maxCents:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      durations:
                        type: array
                        items:
                          type: object
                          properties:
                            months:
                              type: integer
                              minimum: 3
                              maximum: 120
                            rate:
                              type: string
                              pattern: ^1?\d(?:\.\d\d?)?$
                          required:
                            - months
                            - rate
                        minItems: 1
                        maxItems: 12
                    required:
                      - minCents
                      - maxCents
                      - durations
                  creditCard: &a27
                    type: object
                    properties:
                      limits:
                        type: array
                        items:
                          type: object
                          properties:
                            limitCents:
                              type: integer
                              minimum: 1
                              maximum: 1000000000
                            annualFeeCents:
                              type: integer
                              minimum: 0
                              maximum: 20000
                          required:
                            - limitCents
                            - annualFeeCents
                        minItems: 1
                        maxItems: 12
                      cashAdvanceRate:
                        type: string
                        pattern: ^1?\d(?:\.\d\d?)?$
                      foreignCurrencyRate:
                        type: string
                        pattern: ^1?\d(?:\.\d\d?)?$
                    required:
                      - limits
                      - cashAdvanceRate
                      - foreignCurrencyRate
                  personalLoan: &a28
                    type: object
                    properties:
                      minCents:
                        type: integer
                        maximum: 1000000000
                        minimum: 50000
                      maxCents:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      minMonths:
                        type: integer
                        minimum: 3
                        maximum: 120
                      maxMonths:
                        type: integer
                        minimum: 3
                        maximum: 120
                      purposes:
                        type: array
                        items:
                          type: object
                          properties:
                            purpose:
                              type: string
                              enum:
                                - personal
                                - home
                                - energy
                                - education
                            tan:
                              type: string
                              pattern: ^1?\d(?:\.\d\d?)?$
                          required:
                            - purpose
                            - tan
                        minItems: 1
                        maxItems: 12
                      setUpFeeCents:
                        type: integer
                        minimum: 0
                        maximum: 20000
                      stampDutyCents:
                        type: integer
                        minimum: 0
                        maximum: 20000
                      feePerInstalmentCents:
                        type: integer
                        minimum: 0
                        maximum: 20000
                    required:
                      - minCents
                      - maxCents
                      - minMonths
                      - maxMonths
                      - purposes
                      - setUpFeeCents
                      - stampDutyCents
                      - feePerInstalmentCents
        default:
          $ref: "#/components/responses/Problem"
  /v1/applications:
    get:
      summary: List applications, newest first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a24
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        documents:
                          type: array
                          items: &a29
                            type: object
                            properties:
                              id:
                                type: string
                                pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                              title:
                                type: string
                              fileName:
                                type: string
                              pageCount:
                                type: number
                              sha256:
                                type: string
                              opened:
                                type: boolean
                            required:
                              - id
                              - title
                              - fileName
                              - pageCount
                              - sha256
                              - opened
                        signature: &a30
                          type:
                            - object
                            - "null"
                          properties:
                            reference:
                              type: string
                            signerName:
                              type: string
                            signedAt:
                              type: string
                              format: date-time
                          required:
                            - reference
                            - signerName
                            - signedAt
                        reference:
                          type: string
                        product:
                          type: string
                          enum:
                            - currentAccount
                            - timeDeposit
                            - creditCard
                            - personalLoan
                        params: {}
                        conditions: {}
                        status:
                          type: string
                          enum:
                            - draft
                            - awaitingSignature
                            - signed
                            - underReview
                            - approved
                            - rejected
                        outdated:
                          type: boolean
                        createdAt:
                          type: string
                          format: date-time
                        signedAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                        decidedAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                        decisionNote:
                          type:
                            - string
                            - "null"
                        openedAccount: &a31
                          type:
                            - object
                            - "null"
                          properties:
                            id:
                              type: string
                              pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                            iban:
                              type: string
                          required:
                            - id
                            - iban
                        deposit: &a32
                          type:
                            - object
                            - "null"
                          properties:
                            maturesOn:
                              type: string
                              format: date
                            repaid:
                              type: boolean
                          required:
                            - maturesOn
                            - repaid
                        loan: &a33
                          type:
                            - object
                            - "null"
                          properties:
                            paidInstalments:
                              type: number
                            remainingCents:
                              type: integer
                              minimum: -99999999999
                              maximum: 99999999999
                            nextDueOn:
                              type:
                                - string
                                - "null"
                              format: date
                          required:
                            - paidInstalments
                            - remainingCents
                            - nextDueOn
                      required:
                        - id
                        - documents
                        - reference
                        - product
                        - params
                        - conditions
                        - status
                        - outdated
                        - createdAt
                        - signedAt
                        - decidedAt
                        - decisionNote
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
    post:
      summary: Start a product's application, or change the terms of its unsigned one
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                product:
                  type: string
                  enum:
                    - currentAccount
                    - timeDeposit
                    - creditCard
                    - personalLoan
                params: {}
                language:
                  type: string
                  enum:
                    - it
                    - en
              required:
                - product
                - params
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a24
        default:
          $ref: "#/components/responses/Problem"
  /v1/applications/{id}:
    get:
      summary: Read an application
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a24
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Discard an unsigned application
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/applications/{id}/challenge:
    post:
      summary: Ask for a code bound to the application's documents
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/applications/{id}/sign:
    post:
      summary: Sign an application and send it for review
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: *a5
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a24
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/offers/currentAccount:
    put:
      summary: "Current account: put it on sale, or change its conditions"
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema: *a25
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/offers/timeDeposit:
    put:
      summary: "Time deposit: put it on sale, or change its conditions"
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema: *a26
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/offers/creditCard:
    put:
      summary: "Credit card: put it on sale, or change its conditions"
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema: *a27
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/offers/personalLoan:
    put:
      summary: "Personal loan: put it on sale, or change its conditions"
      tags:
        - backoffice
      security:
        - backoffice: []
      requestBody:
        required: true
        content:
          application/json:
            schema: *a28
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/offers/{product}:
    delete:
      summary: Take a product off sale
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: product
          in: path
          required: true
          schema:
            type: string
            enum:
              - currentAccount
              - timeDeposit
              - creditCard
              - personalLoan
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/applications:
    get:
      summary: List signed applications, oldest first; by default those to decide
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
        - name: status
          in: query
          required: false
          schema:
            type: string
            enum:
              - underReview
              - approved
              - rejected
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        documents:
                          type: array
                          items: *a29
                        signature: *a30
                        reference:
                          type: string
                        product:
                          type: string
                          enum:
                            - currentAccount
                            - timeDeposit
                            - creditCard
                            - personalLoan
                        params: {}
                        conditions: {}
                        status:
                          type: string
                          enum:
                            - draft
                            - awaitingSignature
                            - signed
                            - underReview
                            - approved
                            - rejected
                        outdated:
                          type: boolean
                        createdAt:
                          type: string
                          format: date-time
                        signedAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                        decidedAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                        decisionNote:
                          type:
                            - string
                            - "null"
                        openedAccount: *a31
                        deposit: *a32
                        loan: *a33
                        customerId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                      required:
                        - id
                        - documents
                        - reference
                        - product
                        - params
                        - conditions
                        - status
                        - outdated
                        - createdAt
                        - signedAt
                        - decidedAt
                        - decisionNote
                        - customerId
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/applications/{id}/decision:
    post:
      summary: Approve or reject an application. Repeating it changes nothing
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                decision:
                  type: string
                  enum:
                    - approved
                    - rejected
                note:
                  type: string
                  maxLength: 300
              required:
                - decision
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a24
        default:
          $ref: "#/components/responses/Problem"
  /v1/proposals:
    get:
      summary: List the adviser's proposals, newest first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: &a35
                type: object
                properties:
                  items:
                    type: array
                    items: &a34
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        documents:
                          type: array
                          items: *a29
                        signature: *a30
                        customerId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        title:
                          type: string
                        adviserName:
                          type: string
                        message:
                          type:
                            - string
                            - "null"
                        pdfUrl:
                          type: string
                        status:
                          type: string
                          enum:
                            - new
                            - read
                            - accepted
                            - declined
                            - expired
                        createdAt:
                          type: string
                          format: date-time
                        expiresAt:
                          type: string
                          format: date
                        answeredAt:
                          type:
                            - string
                            - "null"
                          format: date-time
                      required:
                        - id
                        - documents
                        - customerId
                        - title
                        - adviserName
                        - message
                        - pdfUrl
                        - status
                        - createdAt
                        - expiresAt
                        - answeredAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/proposals/{id}:
    get:
      summary: Read a proposal
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a34
        default:
          $ref: "#/components/responses/Problem"
  /v1/proposals/{id}/challenge:
    post:
      summary: Ask for a code bound to the proposal's document
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/proposals/{id}/accept:
    post:
      summary: Accept a proposal by signing it
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema: *a5
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a34
        default:
          $ref: "#/components/responses/Problem"
  /v1/proposals/{id}/decline:
    post:
      summary: Decline a proposal
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a34
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/proposals:
    post:
      summary: Publish an adviser's proposal to a customer
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customerId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                title:
                  type: string
                  maxLength: 100
                adviserName:
                  type: string
                  maxLength: 70
                message:
                  type: string
                  maxLength: 1000
                expiresAt:
                  type: string
                  format: date
                createdAt:
                  type: string
                  format: date-time
                pdfBase64:
                  type: string
                  maxLength: 8000000
              required:
                - customerId
                - title
                - adviserName
                - expiresAt
                - pdfBase64
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a34
        default:
          $ref: "#/components/responses/Problem"
    get:
      summary: List proposals and their answers, oldest first
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: cursor
          in: query
          required: false
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: limit
          in: query
          required: false
          schema:
            type: integer
            minimum: 1
            maximum: 200
        - name: customerId
          in: query
          required: false
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
        - name: status
          in: query
          required: false
          schema:
            type: string
            enum:
              - new
              - read
              - accepted
              - declined
              - expired
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a35
        default:
          $ref: "#/components/responses/Problem"
  /v1/quick-repeats:
    get:
      summary: List saved payments by use count, then last use
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a36
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        customerId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        accountId:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        label:
                          type: string
                        kind:
                          type: string
                          enum:
                            - transfer
                            - instantTransfer
                            - f24
                            - topUp
                            - vehicleTax
                            - postalSlip
                            - arrowSlip
                            - mav
                            - rav
                            - cbill
                            - riba
                        payload: {}
                        payee:
                          type: string
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        useCount:
                          type: number
                        lastUsedAt:
                          type: string
                          format: date-time
                      required:
                        - id
                        - customerId
                        - accountId
                        - label
                        - kind
                        - payload
                        - payee
                        - amountCents
                        - useCount
                        - lastUsedAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
    post:
      summary: Save a payment to repeat. One already saved takes the new amount and
        account
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                operationId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                label:
                  type: string
                  maxLength: 40
                replaceId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
              required:
                - operationId
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a36
        default:
          $ref: "#/components/responses/Problem"
  /v1/quick-repeats/{id}:
    patch:
      summary: Rename a saved payment
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                label:
                  type: string
                  maxLength: 40
              required:
                - label
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a36
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Delete a saved payment
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/preferences:
    patch:
      summary: Change the theme, the accent or the language
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                theme:
                  type: string
                  enum:
                    - light
                    - dark
                    - system
                accent:
                  type: string
                  enum:
                    - blue
                    - teal
                    - green
                    - violet
                    - terracotta
                    - slate
                language:
                  type: string
                  enum:
                    - it
                    - en
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/password/challenge:
    post:
      summary: Check the current password, and send a code bound to the new one
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPassword:
                  type: string
                  maxLength: 128
                newPassword:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - currentPassword
                - newPassword
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/password:
    put:
      summary: Change the password, ending every other sign-in
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                challengeId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                code:
                  type: string
                  pattern: ^\d{6}$
                newPassword:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - challengeId
                - code
                - newPassword
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/devices:
    get:
      summary: List the phones that can authorise with biometrics
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a37
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        name:
                          type: string
                        enrolledAt:
                          type: string
                          format: date-time
                      required:
                        - id
                        - name
                        - enrolledAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
    post:
      summary: Enrol a phone's biometric key
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                challengeId:
                  type: string
                  pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                code:
                  type: string
                  pattern: ^\d{6}$
                name:
                  type: string
                  maxLength: 60
                publicKey:
                  type: string
                  maxLength: 1024
              required:
                - challengeId
                - code
                - name
                - publicKey
      responses:
        "201":
          description: Done
          content:
            application/json:
              schema: *a37
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/devices/challenge:
    post:
      summary: Send a code bound to a phone's biometric key
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  maxLength: 60
                publicKey:
                  type: string
                  maxLength: 1024
              required:
                - name
                - publicKey
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a6
        default:
          $ref: "#/components/responses/Problem"
  /v1/me/devices/{id}:
    delete:
      summary: Stop accepting a phone's biometric key
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers/{id}/password:
    put:
      summary: Reset a password, ending all sign-ins and enrolments
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - password
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers/{id}/phone:
    put:
      summary: Change the SMS number, ending all sign-ins and enrolments
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                phone:
                  type: string
              required:
                - phone
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/customers/{id}/access:
    put:
      summary: Block or unblock access, ending all sign-ins and enrolments
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                blocked:
                  type: boolean
              required:
                - blocked
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/documents/{id}:
    get:
      summary: Fetch a document of a proposal or an application
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/pdf: {}
        default:
          $ref: "#/components/responses/Problem"
  /v1/documents/{id}/opened:
    post:
      summary: Record that a fetched document was shown to the customer
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
  /v1/documents/{id}/signed-copy:
    get:
      summary: Fetch a signed document, with its evidence and the bank's seal
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/pdf: {}
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/documents/{id}/signed-copy:
    get:
      summary: Fetch a customer's signed document for the bank's records
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "200":
          description: Done
          content:
            application/pdf: {}
        default:
          $ref: "#/components/responses/Problem"
  /v1/notice-lookups:
    post:
      summary: Ask a slip's creditor for its payee, reason, due date and current amount
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                kind:
                  type: string
                  enum:
                    - cbill
                    - mav
                    - rav
                    - postalSlip
                payload: {}
              required:
                - kind
                - payload
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - due
                      - paid
                      - expired
                      - unknown
                  notice:
                    type:
                      - object
                      - "null"
                    properties:
                      payee:
                        type: string
                        maxLength: 140
                      reason:
                        type:
                          - string
                          - "null"
                        maxLength: 140
                      dueDate:
                        type:
                          - string
                          - "null"
                        format: date
                      amountCents:
                        type:
                          - "null"
                          - integer
                        maximum: 99999999999
                        minimum: 1
                    required:
                      - payee
                      - reason
                      - dueDate
                      - amountCents
                required:
                  - status
        default:
          $ref: "#/components/responses/Problem"
  /v1/vehicle-tax-lookups:
    post:
      summary: Ask what tax is due on a vehicle
      tags:
        - customer
      security:
        - customer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: &a42
              type: object
              properties:
                vehicleType:
                  type: string
                  enum:
                    - car
                    - motorcycle
                    - moped
                    - trailer
                plate:
                  type: string
              required:
                - vehicleType
                - plate
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  region:
                    type: string
                    maxLength: 70
                  periodStart:
                    type: string
                    format: date
                  periodEnd:
                    type: string
                    format: date
                  dueDate:
                    type: string
                    format: date
                  taxCents:
                    type: integer
                    maximum: 99999999999
                    minimum: 1
                  penaltyCents:
                    type: integer
                    maximum: 99999999999
                    minimum: 0
                  interestCents:
                    type: integer
                    maximum: 99999999999
                    minimum: 0
                required:
                  - region
                  - periodStart
                  - periodEnd
                  - dueDate
                  - taxCents
                  - penaltyCents
                  - interestCents
        default:
          $ref: "#/components/responses/Problem"
  /v1/top-ups/operators:
    get:
      summary: List the phone operators, the largest first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a38
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[a-z\d]{1,30}$
                        name:
                          type: string
                          maxLength: 30
                        inService:
                          type: boolean
                      required:
                        - id
                        - name
                        - inService
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /backoffice/v1/phone-operators/{id}:
    put:
      summary: Add a phone operator, rename it, or put it in or out of service
      tags:
        - backoffice
      security:
        - backoffice: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[a-z\d]{1,30}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  maxLength: 30
                inService:
                  type: boolean
                rank:
                  type: integer
                  minimum: 0
                  maximum: 1000
              required:
                - name
                - inService
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a38
        default:
          $ref: "#/components/responses/Problem"
  /v1/top-ups/numbers:
    get:
      summary: List recent numbers with their last top-up, the customer's own first
      tags:
        - customer
      security:
        - customer: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: &a39
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
                        phone:
                          type: string
                        name:
                          type:
                            - string
                            - "null"
                        operator:
                          type: string
                          pattern: ^[a-z\d]{1,30}$
                        amountCents:
                          type: integer
                          minimum: -99999999999
                          maximum: 99999999999
                        toppedUpAt:
                          type: string
                          format: date-time
                      required:
                        - id
                        - phone
                        - name
                        - operator
                        - amountCents
                        - toppedUpAt
                  nextCursor:
                    type: string
                required:
                  - items
        default:
          $ref: "#/components/responses/Problem"
  /v1/top-ups/numbers/{id}:
    patch:
      summary: Give a recent number a name, or take it away
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type:
                    - string
                    - "null"
                  maxLength: 24
              required:
                - name
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema: *a39
        default:
          $ref: "#/components/responses/Problem"
    delete:
      summary: Remove a number from the recent ones
      tags:
        - customer
      security:
        - customer: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      responses:
        "204":
          description: Done
        default:
          $ref: "#/components/responses/Problem"
components:
  securitySchemes:
    customer:
      type: http
      scheme: bearer
      description: The access token from /v1/auth/verify
    backoffice:
      type: http
      scheme: bearer
      description: BACKOFFICE_KEY
    network:
      type: http
      scheme: bearer
      description: NETWORK_KEY
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      schema:
        type: string
        maxLength: 200
  responses:
    Problem:
      description: Refused or failed
      content:
        application/problem+json:
          schema:
            type: object
            properties:
              fields: {}
              lockedUntil:
                type: string
                format: date-time
              triesLeft:
                type: number
              retryAfterSeconds:
                type: number
              limitCents:
                type: integer
                minimum: -99999999999
                maximum: 99999999999
              remainingCents:
                type: integer
                minimum: -99999999999
                maximum: 99999999999
              dueCents:
                type: integer
                minimum: -99999999999
                maximum: 99999999999
              max:
                type: number
              type:
                type: string
              title:
                type: string
              status:
                type: number
              code:
                type: string
                enum:
                  - malformedRequest
                  - idempotencyKeyMissing
                  - unauthenticated
                  - notFound
                  - idempotencyConflict
                  - alreadyExists
                  - bodyTooLarge
                  - validationFailed
                  - tooManyRequests
                  - internalError
                  - serviceUnavailable
                  - required
                  - invalid
                  - tooShort
                  - tooLong
                  - tooSmall
                  - tooLarge
                  - tooFew
                  - tooMany
                  - dateInvalid
                  - dateInFuture
                  - dateInPast
                  - amountFormat
                  - amountAmbiguous
                  - amountDecimals
                  - amountNotPositive
                  - amountTooLarge
                  - ibanFormat
                  - ibanLength
                  - ibanChecksum
                  - ibanOutsideSepa
                  - phoneFormat
                  - phoneLength
                  - phoneLandline
                  - phoneForeign
                  - taxCodeLength
                  - taxCodeFormat
                  - taxCodeChecksum
                  - periodReversed
                  - amountRangeReversed
                  - statementTooLong
                  - wrongCredentials
                  - accessBlocked
                  - locked
                  - wrongCode
                  - wrongSignature
                  - tooManyWrongCodes
                  - challengeExpired
                  - challengeInvalid
                  - tooManyCodes
                  - biometricsNotEnrolled
                  - codeFormat
                  - customerCodeFormat
                  - passwordTooShort
                  - ribaPaid
                  - ribaRefused
                  - ribaExpired
                  - mandateRevoked
                  - imageUnreadable
                  - projectNeedsSector
                  - isinInvalid
                  - instrumentTypeFixed
                  - instrumentNotTraded
                  - quantityFormat
                  - quantityAmbiguous
                  - quantityNotPositive
                  - quantityTooLarge
                  - quantityDecimals
                  - quantityNotWhole
                  - quantityNotInLots
                  - insufficientUnits
                  - orderTooSmall
                  - orderTooLarge
                  - orderNotCovered
                  - orderNotOpen
                  - orderExpired
                  - orderNotCancellable
                  - insufficientFunds
                  - transferCapExceeded
                  - dailyCapExceeded
                  - accountCannotPay
                  - dateTooFar
                  - dateNotAllowed
                  - alreadyPaid
                  - operationNotOpen
                  - operationExpired
                  - operationNotCancellable
                  - productNotOffered
                  - offerChanged
                  - choiceNotOffered
                  - amountBelowOffer
                  - amountAboveOffer
                  - cardNameFormat
                  - applicationNotUnderReview
                  - proposalExpired
                  - proposalAnswered
                  - notRepeatable
                  - quickRepeatsFull
                  - wrongPassword
                  - passwordUnchanged
                  - passwordsDiffer
                  - publicKeyInvalid
                  - tooManyPhones
                  - documentsNotOpened
                  - alreadySigned
                  - pdfUnreadable
                  - pdfAlreadySigned
                  - noticeNumberFormat
                  - billCodeFormat
                  - creditorCodeFormat
                  - postalCodeFormat
                  - postalAccountFormat
                  - mavRavFormat
                  - arrowIdFormat
                  - oneCharacter
                  - noticeUnknown
                  - noticeExpired
                  - amountChanged
                  - f24Code
                  - f24ContributionCode
                  - f24Year
                  - f24Instalment
                  - f24Region
                  - f24Municipality
                  - f24InpsOffice
                  - f24Registration
                  - f24Month
                  - f24PeriodOrder
                  - f24Properties
                  - f24Office
                  - f24Act
                  - f24OperationCode
                  - f24Role
                  - f24DebitAndCredit
                  - f24TooManyRows
                  - f24InpsNeedsOrdinary
                  - f24TotalNotPositive
                  - f24OffsetNotAllowed
                  - plateFormat
                  - plateOfOtherVehicle
                  - plateUnknown
                  - nothingDue
                  - cutNotOffered
                  - operatorUnknown
                  - operatorOutOfService
                  - nameNotLatin
                  - payeeNameTooLong
                  - purposeTooLong
                  - bankUnknown
                  - sameAccount
                  - payeeCheckRequired
                  - warningNotAcknowledged
                  - instantUnreachable
                  - instantUnanswered
                  - instantLimitExceeded
                  - instantDailyLimitExceeded
                  - limitAboveCap
                  - limitRaiseNotAuthorised
                  - transferNotReturnable
            required:
              - type
              - title
              - status
              - code
  schemas:
    transferPayload: &a40
      type: object
      properties:
        payeeName:
          type: string
          maxLength: 70
        iban:
          type: string
        purpose:
          type: string
          default: ""
          maxLength: 140
      required:
        - payeeName
        - iban
    instantTransferPayload: *a40
    topUpPayload:
      type: object
      properties:
        operator:
          type: string
          pattern: ^[a-z\d]{1,30}$
        phone:
          type: string
      required:
        - operator
        - phone
    postalSlipPayload:
      type: object
      properties:
        postalAccount:
          type: string
        payeeName:
          type: string
          maxLength: 70
        reason:
          type: string
          maxLength: 110
      required:
        - postalAccount
        - payeeName
        - reason
    arrowSlipPayload:
      type: object
      properties:
        paymentCode:
          type: string
        iban:
          type: string
        payeeName:
          type: string
          maxLength: 70
        reason:
          type: string
          maxLength: 110
        amountCin:
          type: string
        middleCin:
          type: string
        overallCin:
          type: string
        exemptionCode:
          type: string
          enum:
            - "1"
            - "3"
      required:
        - paymentCode
        - iban
        - payeeName
        - reason
        - amountCin
        - middleCin
        - overallCin
        - exemptionCode
    mavPayload: &a41
      type: object
      properties:
        code:
          type: string
      required:
        - code
    ravPayload: *a41
    cbillPayload:
      type: object
      properties:
        creditorCode:
          type: string
        code:
          type: string
      required:
        - creditorCode
        - code
    f24Payload:
      type: object
      properties:
        form:
          type: string
          enum:
            - ordinario
            - semplificato
        taxpayerCode:
          type: string
        taxpayerName:
          type: string
          maxLength: 140
        secondTaxCode:
          type: string
          default: ""
        roleCode:
          type: string
          default: ""
        officeCode:
          type: string
          default: ""
        actCode:
          type: string
          default: ""
        operationCode:
          type: string
          default: ""
        rows:
          type: array
          items:
            type: object
            properties:
              section:
                type: string
                enum:
                  - ER
                  - INPS
                  - RG
                  - EL
              code:
                type: string
                default: ""
              entity:
                type: string
                default: ""
              instalment:
                type: string
                default: ""
              year:
                type: string
                default: ""
              registration:
                type: string
                default: ""
              firstMonth:
                type: string
                default: ""
              lastMonth:
                type: string
                default: ""
              properties:
                type: string
                default: ""
              ticks:
                type: array
                default: []
                items:
                  type: string
                  enum:
                    - advance
                    - balance
                    - amended
                    - changed
                maxItems: 4
              debitCents:
                type: integer
                maximum: 99999999999
                minimum: 0
              creditCents:
                type: integer
                maximum: 99999999999
                minimum: 0
              deductionCents:
                type: integer
                maximum: 99999999999
                minimum: 0
            required:
              - section
              - debitCents
          maxItems: 18
      required:
        - form
        - taxpayerCode
        - taxpayerName
        - rows
    vehicleTaxPayload: *a42
    ribaPayload:
      type: object
      properties:
        billId:
          type: string
          pattern: ^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$
      required:
        - billId
