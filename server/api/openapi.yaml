openapi: 3.0.3
info:
  title: Bohni API
  version: 1.0.0
  description: |
    Amounts are integer paise, timestamps are RFC 3339, and days are
    Asia/Kolkata days. Lists are newest first. The server normalizes text as
    people type it, so `maxLength` bounds the raw value and the field's own
    rule is applied afterwards.

    `x-access` states who may call an operation:

    | Value | Caller |
    | --- | --- |
    | `public` | Anyone |
    | `provider` | The payment provider, by signature |
    | `setup` | Any session, even before its user has set a PIN |
    | `member` | An owner or cashier who has set a PIN; otherwise 403 `pin_not_set` |
    | `owner` | An owner who has set a PIN; a cashier gets 403 `owner_only` |

    With `x-requires-active-business`, a suspended business gets 403
    `business_suspended`. Another business's id answers 404.

    Inside a session a wrong PIN, password or OTP is 422 with `attemptsLeft`,
    because 401 signs the user out. The fifth wrong PIN or password ends the
    session.

    The WebSocket at `/live` takes a `LiveAuthMessage` and then sends
    `LiveMessage`s. Close code 4401 means that the session has ended.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [service]
      summary: Report that the process is running
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [service]
      summary: Report whether the instance can serve requests
      description: >-
        503 when PostgreSQL is unreachable. An unreachable Redis is reported as
        `degraded` with 200, because payments work without it.
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /service-info:
    get:
      operationId: getServiceInfo
      tags: [service]
      summary: Get the support contact and the addresses of the web pages
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceInfo' }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Create a business and its owner
      description: >-
        Trusts the device. The session has `setup` access until a PIN is set.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Check the password and start the second step
      description: >-
        When `nextStep` is `otp` the code has been sent. A wrong password or
        unknown username is 401 `wrong_credentials` with `attemptsLeft`; the
        fifth is 423 `account_locked` with `lockedUntil`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInStep' }
        default: { $ref: '#/components/responses/Error' }
  /auth/otp/resend:
    post:
      operationId: resendOtp
      tags: [auth]
      summary: Send a new code for a sign-in or recovery step
      description: >-
        Also switches a PIN step to the OTP; the step token stays the same. 429
        `otp_resend_too_soon` or `otp_resend_limit` carries `lockedUntil`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResendOtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OtpDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      tags: [auth]
      summary: Finish sign-in with the OTP
      description: >-
        401 `wrong_otp` with `attemptsLeft`, `otp_expired`,
        `otp_attempts_exhausted` or `step_expired`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyOtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin/verify:
    post:
      operationId: verifyPin
      tags: [auth]
      summary: Finish sign-in with the PIN on a trusted device
      description: >-
        401 `wrong_pin` with `attemptsLeft`. After `pin_attempts_exhausted` the
        same step token can request an OTP.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyPinRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/recovery/start:
    post:
      operationId: startRecovery
      tags: [auth]
      summary: Start resetting a forgotten password
      description: >-
        Sends an OTP. An unknown username gets the same answer, so `mobileLast4`
        is absent.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartRecoveryRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInStep' }
        default: { $ref: '#/components/responses/Error' }
  /auth/recovery/otp:
    post:
      operationId: verifyRecoveryOtp
      tags: [auth]
      summary: Pass the first recovery factor
      description: >-
        Returns a new step token whose `nextStep` is `pin`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryOtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInStep' }
        default: { $ref: '#/components/responses/Error' }
  /auth/recovery/complete:
    post:
      operationId: completeRecovery
      tags: [auth]
      summary: Pass the PIN and set the new password
      description: >-
        Ends every other session and every other device's trust.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompleteRecoveryRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      tags: [auth]
      summary: Join with an invitation code and set a password
      description: >-
        The code works once, and only for a user with no password.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptInvitationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: End this session
      x-access: setup
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [profile]
      summary: Get the signed-in user and their business
      x-access: setup
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/pin:
    post:
      operationId: setPin
      tags: [profile]
      summary: Set the first PIN
      description: >-
        409 `pin_already_set` when the user has one.
      x-access: setup
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPinRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/pin/change:
    post:
      operationId: changePin
      tags: [profile]
      summary: Change the PIN
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePinRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      tags: [profile]
      summary: Change the password and end the other sessions
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/mobile/verification:
    post:
      operationId: startMobileVerification
      tags: [profile]
      summary: Send an OTP to the current mobile number
      description: >-
        Repeat the call to resend.
      x-access: member
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OtpDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /me/mobile/verification/confirm:
    post:
      operationId: confirmMobileVerification
      tags: [profile]
      summary: Mark the current mobile number as verified
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmOtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/mobile/change:
    post:
      operationId: startMobileChange
      tags: [profile]
      summary: Send an OTP to a new mobile number
      description: >-
        Repeat the call to resend.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MobileChangeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OtpDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /me/mobile/change/confirm:
    post:
      operationId: confirmMobileChange
      tags: [profile]
      summary: Switch to the new mobile number
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmOtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/devices:
    get:
      operationId: listDevices
      tags: [profile]
      summary: List the trusted devices
      x-access: member
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /me/devices/{id}:
    delete:
      operationId: removeDevice
      tags: [profile]
      summary: Remove a device's trust and end its sessions
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /business:
    patch:
      operationId: updateBusiness
      tags: [profile]
      summary: Change the display name
      x-access: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateBusinessRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Business' }
        default: { $ref: '#/components/responses/Error' }
  /business/vpa:
    post:
      operationId: changeVpa
      tags: [profile]
      summary: Change the VPA and ask the provider to verify it
      x-access: owner
      x-requires-active-business: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangeVpaRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Business' }
        default: { $ref: '#/components/responses/Error' }
  /staff:
    get:
      operationId: listStaff
      tags: [staff]
      summary: List the cashiers
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteStaff
      tags: [staff]
      summary: Invite a cashier
      x-access: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteStaffRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/invitation:
    post:
      operationId: resendInvitation
      tags: [staff]
      summary: Send a new invitation code
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/deactivate:
    post:
      operationId: deactivateStaff
      tags: [staff]
      summary: Deactivate a cashier and end their sessions
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/reactivate:
    post:
      operationId: reactivateStaff
      tags: [staff]
      summary: Reactivate a cashier
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /collections:
    post:
      operationId: createCollection
      tags: [collections]
      summary: Create a collection request
      description: >-
        The same `requestId` with the same content returns the same record; with
        other content, or from another business, 409 `request_conflict`.
      x-access: member
      x-requires-active-business: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCollectionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionRequest' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listOpenCollections
      tags: [collections]
      summary: List the dynamic requests that still await a payment
      description: >-
        Requests that are pending or failed and have not reached `expiresAt`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionRequestList' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}:
    get:
      operationId: getCollection
      tags: [collections]
      summary: Get a collection request
      x-access: member
      parameters:
        - $ref: '#/components/parameters/CollectionId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionRequest' }
        default: { $ref: '#/components/responses/Error' }
  /transactions:
    get:
      operationId: listTransactions
      tags: [history]
      summary: List transactions
      description: >-
        A cashier gets today's transactions only.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Status'
        - $ref: '#/components/parameters/Type'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionList' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}:
    get:
      operationId: getTransaction
      tags: [history]
      summary: Get a transaction
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/receipt:
    post:
      operationId: createReceipt
      tags: [history]
      summary: Get the link to a transaction's public receipt page
      description: >-
        A transaction always gets the same link.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Receipt' }
        default: { $ref: '#/components/responses/Error' }
  /totals:
    get:
      operationId: getTotals
      tags: [history]
      summary: Sum the successful collections of a date range
      description: >-
        An omitted bound leaves that side of the range open. A cashier gets
        today's totals only.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Totals' }
        default: { $ref: '#/components/responses/Error' }
  /statement:
    get:
      operationId: getStatement
      tags: [history]
      summary: Stream the ledger of a date range as CSV
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Language'
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      tags: [wallet]
      summary: Get the balance and today's collections
      x-access: member
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /ledger:
    get:
      operationId: listLedgerEntries
      tags: [wallet]
      summary: List ledger entries with the running balance
      description: >-
        A cashier gets today's entries only.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /bank-accounts:
    get:
      operationId: listBankAccounts
      tags: [wallet]
      summary: List the linked bank accounts
      x-access: owner
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccountList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addBankAccount
      tags: [wallet]
      summary: Link a bank account and ask the provider to verify it
      x-access: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddBankAccountRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
        default: { $ref: '#/components/responses/Error' }
  /bank-accounts/{id}:
    delete:
      operationId: removeBankAccount
      tags: [wallet]
      summary: Remove a bank account
      description: >-
        Past and open withdrawals keep their details.
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /withdrawals:
    get:
      operationId: listWithdrawals
      tags: [wallet]
      summary: List withdrawals
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WithdrawalList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createWithdrawal
      tags: [wallet]
      summary: Hold an amount and request its payout
      description: >-
        Idempotent on `requestId`, as for collections. An amount above the
        available balance is 422 with `amountPaise` set to
        `insufficient_balance`.
      x-access: owner
      x-requires-active-business: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateWithdrawalRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Withdrawal' }
        default: { $ref: '#/components/responses/Error' }
  /withdrawals/{id}:
    get:
      operationId: getWithdrawal
      tags: [wallet]
      summary: Get a withdrawal
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Withdrawal' }
        default: { $ref: '#/components/responses/Error' }
  /tickets:
    get:
      operationId: listTickets
      tags: [support]
      summary: List support tickets
      description: >-
        A cashier gets their own tickets; the owner gets all.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportTicketList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTicket
      tags: [support]
      summary: Open a support ticket
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTicketRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportTicket' }
        default: { $ref: '#/components/responses/Error' }
  /tickets/{id}:
    get:
      operationId: getTicket
      tags: [support]
      summary: Get a ticket with its messages, oldest first
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportTicketDetail' }
        default: { $ref: '#/components/responses/Error' }
  /tickets/{id}/messages:
    post:
      operationId: createTicketMessage
      tags: [support]
      summary: Reply to a ticket
      description: >-
        Reopens an answered ticket. 409 `ticket_closed` for a closed one.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTicketMessageRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketMessage' }
        default: { $ref: '#/components/responses/Error' }
  /tickets/{id}/read:
    post:
      operationId: markTicketRead
      tags: [support]
      summary: Clear a ticket's unread marker
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [support]
      summary: Upload an image for a ticket message
      description: >-
        JPEG, PNG or WebP by content, 5 MB at most.
      x-access: member
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}:
    get:
      operationId: getAttachment
      tags: [support]
      summary: Download an attachment of a readable ticket
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /internal/payment-confirmations:
    post:
      operationId: confirmPayment
      tags: [provider]
      summary: Report the result of a UPI payment
      x-access: provider
      security: [{ providerSignature: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        '202':
          description: Stored for review by the operator
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        default: { $ref: '#/components/responses/Error' }
  /internal/withdrawal-updates:
    post:
      operationId: updateWithdrawal
      tags: [provider]
      summary: Report the state of a payout
      x-access: provider
      security: [{ providerSignature: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WithdrawalUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        '202':
          description: Stored for review by the operator
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        default: { $ref: '#/components/responses/Error' }
  /internal/bank-account-verifications:
    post:
      operationId: recordBankAccountVerification
      tags: [provider]
      summary: Report the result of a bank account verification
      x-access: provider
      security: [{ providerSignature: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        default: { $ref: '#/components/responses/Error' }
  /internal/vpa-verifications:
    post:
      operationId: recordVpaVerification
      tags: [provider]
      summary: Report the result of a VPA verification
      x-access: provider
      security: [{ providerSignature: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VpaVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderResult' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    providerSignature:
      type: apiKey
      in: header
      name: webhook-signature
      description: Standard Webhooks signature over the raw body.

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    CollectionId:
      {
        name: id,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/RequestId' },
      }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The `nextCursor` of the previous page.,
        schema: { type: string, maxLength: 200 },
      }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 100, default: 30 },
      }
    From:
      {
        name: from,
        in: query,
        description: First Asia/Kolkata day of the range.,
        schema: { type: string, format: date },
      }
    To:
      {
        name: to,
        in: query,
        description: Last Asia/Kolkata day of the range.,
        schema: { type: string, format: date },
      }
    Status:
      {
        name: status,
        in: query,
        schema: { $ref: '#/components/schemas/TransactionStatus' },
      }
    Type:
      {
        name: type,
        in: query,
        schema: { $ref: '#/components/schemas/TransactionType' },
      }
    Search:
      {
        name: search,
        in: query,
        description: 'A UPI reference or its last digits, an amount in rupees, or part of a note.',
        schema: { type: string, maxLength: 100 },
      }
    Language:
      {
        name: language,
        in: query,
        schema: { $ref: '#/components/schemas/Language' },
      }

  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - body_too_large
        - unauthenticated
        - invalid_signature
        - wrong_credentials
        - account_locked
        - wrong_password
        - wrong_pin
        - pin_attempts_exhausted
        - pin_not_set
        - pin_already_set
        - wrong_otp
        - otp_expired
        - otp_attempts_exhausted
        - otp_resend_too_soon
        - otp_resend_limit
        - otp_delivery_failed
        - step_expired
        - already_joined
        - owner_only
        - business_suspended
        - not_found
        - request_conflict
        - withdrawals_paused
        - ticket_closed
        - limit_reached
        - rate_limited
        - unavailable
        - internal
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_long
        - unknown_field
        - mobile_invalid
        - vpa_invalid
        - vpa_looks_like_email
        - vpa_taken
        - username_length
        - username_characters
        - username_taken
        - password_too_short
        - password_too_long
        - password_needs_letter_and_digit
        - pin_format
        - pin_same_digits
        - otp_format
        - wrong_password
        - wrong_pin
        - wrong_otp
        - unchanged
        - collection_amount_too_small
        - collection_amount_too_large
        - amount_not_allowed
        - withdrawal_amount_too_small
        - insufficient_balance
        - ifsc_invalid
        - ifsc_fifth_character
        - account_number_invalid
        - account_already_added
        - account_not_verified
        - not_found
        - date_range_reversed
        - file_too_large
        - file_type_unsupported
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: 'For developers; the app translates `code`.',
          }
        fieldErrors:
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
        attemptsLeft: { type: integer }
        lockedUntil: { type: string, format: date-time }
        traceId:
          {
            type: string,
            description: The id of this HTTP request in the server log.,
          }
    RequestId:
      type: string
      description: A random UUID as 32 hex digits. The hyphenated spelling is read as the same id.
      pattern: '^[0-9a-fA-F]{8}(-?[0-9a-fA-F]{4}){3}-?[0-9a-fA-F]{12}$'
    DeviceId: { type: string, minLength: 1, maxLength: 200 }
    Language:
      type: string
      enum: [en, hi]
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }
    ServiceInfo:
      type: object
      required: [supportContact, privacyUrl, deletionUrl, retentionYears]
      properties:
        supportContact: { type: string }
        privacyUrl: { type: string }
        deletionUrl: { type: string }
        retentionYears: { type: integer }
    Role:
      type: string
      enum: [owner, cashier]
    BusinessStatus:
      type: string
      enum: [active, suspended]
    VerificationStatus:
      type: string
      enum: [verifying, verified, failed]
    Business:
      type: object
      required:
        [
          id,
          legalName,
          displayName,
          vpa,
          vpaStatus,
          vpaFailureReason,
          mobile,
          status,
          staticUpiUri,
          staticPaymentUrl,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        legalName: { type: string }
        displayName: { type: string }
        vpa: { type: string }
        vpaStatus: { $ref: '#/components/schemas/VerificationStatus' }
        vpaFailureReason: { type: string, nullable: true }
        mobile: { type: string }
        status: { $ref: '#/components/schemas/BusinessStatus' }
        staticUpiUri:
          { type: string, description: "The content of the shop's static QR." }
        staticPaymentUrl:
          { type: string, description: 'The payment page of the static QR.' }
        createdAt: { type: string, format: date-time }
    User:
      type: object
      required:
        [
          id,
          businessId,
          username,
          role,
          mobile,
          mobileVerified,
          joined,
          pinSet,
          trustedDeviceIds,
          failedLogins,
          lockedUntil,
          active,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        businessId: { type: string, format: uuid }
        username: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        mobile: { type: string }
        mobileVerified: { type: boolean }
        joined:
          {
            type: boolean,
            description: 'False while an invited user has no password.',
          }
        pinSet: { type: boolean }
        trustedDeviceIds:
          {
            type: array,
            items: { type: string, format: uuid },
            description: 'Ids of `Device` records.',
          }
        failedLogins: { type: integer }
        lockedUntil: { type: string, format: date-time, nullable: true }
        active: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { type: string, nullable: true }
    Me:
      type: object
      required: [user, business]
      properties:
        user: { $ref: '#/components/schemas/User' }
        business: { $ref: '#/components/schemas/Business' }
    Device:
      type: object
      required: [id, name, isCurrent, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        isCurrent: { type: boolean }
        lastUsedAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
        nextCursor: { type: string, nullable: true }
    Session:
      type: object
      required: [sessionToken]
      properties:
        sessionToken: { type: string }
    OtpDelivery:
      type: object
      required: [resendInSeconds, resendsLeft]
      properties:
        mobileLast4: { type: string }
        resendInSeconds: { type: integer }
        resendsLeft: { type: integer }
    SignInStep:
      type: object
      required: [stepToken, nextStep]
      properties:
        stepToken: { type: string }
        nextStep: { type: string, enum: [otp, pin] }
        otpDelivery: { $ref: '#/components/schemas/OtpDelivery' }
    RegisterRequest:
      type: object
      additionalProperties: false
      required:
        [legalName, displayName, vpa, mobile, username, password, deviceId]
      properties:
        legalName:
          {
            type: string,
            maxLength: 1000,
            description: 'At most 120 characters after trimming.',
          }
        displayName:
          {
            type: string,
            maxLength: 1000,
            description: 'At most 60 characters after trimming.',
          }
        vpa: { type: string, maxLength: 400 }
        mobile: { type: string, maxLength: 50 }
        username: { type: string, maxLength: 200 }
        password: { type: string, maxLength: 1000 }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { type: string, maxLength: 200 }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [username, password, deviceId]
      properties:
        username: { type: string, maxLength: 200 }
        password: { type: string, maxLength: 1000 }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { type: string, maxLength: 200 }
    ResendOtpRequest:
      type: object
      additionalProperties: false
      required: [stepToken]
      properties:
        stepToken: { type: string, maxLength: 2000 }
    VerifyOtpRequest:
      type: object
      additionalProperties: false
      required: [stepToken, otp]
      properties:
        stepToken: { type: string, maxLength: 2000 }
        otp: { type: string, maxLength: 50 }
        resetPin:
          {
            type: boolean,
            description: "Recovers a forgotten PIN: erases it, and ends every other session and every other device's trust.",
          }
    VerifyPinRequest:
      type: object
      additionalProperties: false
      required: [stepToken, pin]
      properties:
        stepToken: { type: string, maxLength: 2000 }
        pin: { type: string, maxLength: 50 }
    StartRecoveryRequest:
      type: object
      additionalProperties: false
      required: [username, deviceId]
      properties:
        username: { type: string, maxLength: 200 }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { type: string, maxLength: 200 }
    RecoveryOtpRequest:
      type: object
      additionalProperties: false
      required: [stepToken, otp]
      properties:
        stepToken: { type: string, maxLength: 2000 }
        otp: { type: string, maxLength: 50 }
    CompleteRecoveryRequest:
      type: object
      additionalProperties: false
      required: [stepToken, pin, newPassword]
      properties:
        stepToken: { type: string, maxLength: 2000 }
        pin: { type: string, maxLength: 50 }
        newPassword: { type: string, maxLength: 1000 }
    AcceptInvitationRequest:
      type: object
      additionalProperties: false
      required: [username, otp, password, deviceId]
      properties:
        username: { type: string, maxLength: 200 }
        otp: { type: string, maxLength: 50 }
        password: { type: string, maxLength: 1000 }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { type: string, maxLength: 200 }
    SetPinRequest:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        pin: { type: string, maxLength: 50 }
    ChangePinRequest:
      type: object
      additionalProperties: false
      required: [currentPin, newPin]
      properties:
        currentPin: { type: string, maxLength: 50 }
        newPin: { type: string, maxLength: 50 }
    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        newPassword: { type: string, maxLength: 1000 }
    ConfirmOtpRequest:
      type: object
      additionalProperties: false
      required: [otp]
      properties:
        otp: { type: string, maxLength: 50 }
    MobileChangeRequest:
      type: object
      additionalProperties: false
      required: [mobile, password, pin]
      properties:
        mobile: { type: string, maxLength: 50 }
        password: { type: string, maxLength: 1000 }
        pin: { type: string, maxLength: 50 }
    UpdateBusinessRequest:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName: { type: string, maxLength: 1000 }
    ChangeVpaRequest:
      type: object
      additionalProperties: false
      required: [vpa, pin]
      properties:
        vpa: { type: string, maxLength: 400 }
        pin: { type: string, maxLength: 50 }
    InviteStaffRequest:
      type: object
      additionalProperties: false
      required: [username, mobile]
      properties:
        username: { type: string, maxLength: 200 }
        mobile: { type: string, maxLength: 50 }
    CollectionKind:
      type: string
      enum: [dynamic, static]
    CollectionStatus:
      type: string
      enum: [pending, success, failed, expired]
    CreateCollectionRequest:
      type: object
      additionalProperties: false
      required: [requestId, kind]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        amountPaise:
          {
            type: integer,
            format: int64,
            nullable: true,
            description: '100 to 10000000 for a dynamic request; empty for a static one.',
          }
        note:
          {
            type: string,
            maxLength: 1000,
            nullable: true,
            description: 'At most 50 characters after trimming.',
          }
        kind: { $ref: '#/components/schemas/CollectionKind' }
    CollectionRequest:
      type: object
      required:
        [
          id,
          businessId,
          createdBy,
          amountPaise,
          note,
          kind,
          upiUri,
          paymentUrl,
          status,
          paidPaise,
          paymentCount,
          transactionId,
          expiresAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/RequestId' }
        businessId: { type: string, format: uuid }
        createdBy: { type: string, format: uuid }
        amountPaise: { type: integer, format: int64, nullable: true }
        note: { type: string }
        kind: { $ref: '#/components/schemas/CollectionKind' }
        upiUri: { type: string }
        paymentUrl: { type: string, description: 'The payment page to share.' }
        status: { $ref: '#/components/schemas/CollectionStatus' }
        paidPaise:
          {
            type: integer,
            format: int64,
            description: 'The sum of the successful payments.',
          }
        paymentCount: { type: integer }
        transactionId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'The latest successful payment or, without one, the latest failed attempt.',
          }
        expiresAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    CollectionRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/CollectionRequest' },
          }
        nextCursor: { type: string, nullable: true }
    TransactionType:
      type: string
      enum: [collection, withdrawal, reversal, fee]
    TransactionStatus:
      type: string
      enum: [pending, success, failed]
    Direction:
      type: string
      enum: [credit, debit]
    Transaction:
      type: object
      required:
        [
          id,
          businessId,
          requestId,
          type,
          direction,
          amountPaise,
          status,
          upiRef,
          payerVpaMasked,
          note,
          isRepeatPayment,
          createdAt,
          settledAt,
        ]
      properties:
        id: { type: string, format: uuid }
        businessId: { type: string, format: uuid }
        requestId:
          {
            type: string,
            nullable: true,
            description: 'The collection request; null for the static QR.',
          }
        type: { $ref: '#/components/schemas/TransactionType' }
        direction: { $ref: '#/components/schemas/Direction' }
        amountPaise: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        upiRef: { type: string, nullable: true }
        payerVpaMasked: { type: string, nullable: true }
        note: { type: string }
        isRepeatPayment:
          {
            type: boolean,
            description: 'True for a further payment on a request that was already paid.',
          }
        reason: { type: string, description: 'Why it failed or was reversed.' }
        request: { $ref: '#/components/schemas/TransactionRequest' }
        payout: { $ref: '#/components/schemas/TransactionPayout' }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time, nullable: true }
    TransactionList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        nextCursor: { type: string, nullable: true }
    TransactionRequest:
      type: object
      description: 'The collection request that a transaction answers.'
      required: [amountPaise, collectedBy, createdAt]
      properties:
        amountPaise: { type: integer, format: int64, nullable: true }
        collectedBy:
          {
            type: string,
            description: 'The username of the user who created the request.',
          }
        createdAt: { type: string, format: date-time }
    TransactionPayout:
      type: object
      description: 'The withdrawal behind a transaction. Only the owner receives it.'
      required: [withdrawalId, ifsc, accountLast4]
      properties:
        withdrawalId: { type: string, format: uuid }
        ifsc: { type: string }
        accountLast4: { type: string }
    Receipt:
      type: object
      required: [url]
      properties:
        url: { type: string }
    DayTotal:
      type: object
      required: [date, amountPaise, count]
      properties:
        date: { type: string, format: date }
        amountPaise: { type: integer, format: int64 }
        count: { type: integer, format: int64 }
    CollectorTotal:
      type: object
      required: [username, amountPaise, count]
      properties:
        username:
          {
            type: string,
            nullable: true,
            description: 'Null for payments to the static QR.',
          }
        amountPaise: { type: integer, format: int64 }
        count: { type: integer, format: int64 }
    Totals:
      type: object
      required: [amountPaise, count, days, collectors]
      properties:
        amountPaise: { type: integer, format: int64 }
        count: { type: integer, format: int64 }
        days:
          {
            type: array,
            items: { $ref: '#/components/schemas/DayTotal' },
            description: 'Days with a payment, oldest first.',
          }
        collectors:
          {
            type: array,
            items: { $ref: '#/components/schemas/CollectorTotal' },
            description: 'Largest first. Empty for a cashier.',
          }
    Wallet:
      type: object
      required:
        [
          businessId,
          balancePaise,
          heldPaise,
          availablePaise,
          withdrawalsPaused,
          today,
          version,
          updatedAt,
        ]
      properties:
        businessId: { type: string, format: uuid }
        balancePaise: { type: integer, format: int64 }
        heldPaise: { type: integer, format: int64 }
        availablePaise: { type: integer, format: int64 }
        withdrawalsPaused: { type: boolean }
        today: { $ref: '#/components/schemas/DayTotal' }
        version:
          {
            type: integer,
            format: int64,
            description: 'Grows with every change, so a client can discard an older copy.',
          }
        updatedAt: { type: string, format: date-time }
    LedgerEntry:
      type: object
      required:
        [
          transactionId,
          type,
          direction,
          amountPaise,
          balancePaise,
          version,
          createdAt,
        ]
      properties:
        transactionId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TransactionType' }
        direction: { $ref: '#/components/schemas/Direction' }
        amountPaise: { type: integer, format: int64 }
        balancePaise:
          {
            type: integer,
            format: int64,
            description: 'The balance after this entry.',
          }
        version: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
    LedgerEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        nextCursor: { type: string, nullable: true }
    AddBankAccountRequest:
      type: object
      additionalProperties: false
      required: [holderName, accountNumber, ifsc, pin]
      properties:
        holderName:
          {
            type: string,
            maxLength: 1000,
            description: 'At most 120 characters after trimming.',
          }
        accountNumber: { type: string, maxLength: 100 }
        ifsc: { type: string, maxLength: 50 }
        pin: { type: string, maxLength: 50 }
    BankAccount:
      type: object
      required:
        [
          id,
          businessId,
          holderName,
          accountLast4,
          ifsc,
          verified,
          status,
          reason,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        businessId: { type: string, format: uuid }
        holderName: { type: string }
        accountLast4: { type: string }
        ifsc: { type: string }
        verified: { type: boolean }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        reason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    BankAccountList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/BankAccount' } }
        nextCursor: { type: string, nullable: true }
    WithdrawalStatus:
      type: string
      enum: [requested, processing, paid, rejected, reversed]
    CreateWithdrawalRequest:
      type: object
      additionalProperties: false
      required: [requestId, bankAccountId, amountPaise, pin]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        bankAccountId: { type: string, format: uuid }
        amountPaise: { type: integer, format: int64 }
        pin: { type: string, maxLength: 50 }
    Withdrawal:
      type: object
      required:
        [
          id,
          requestId,
          businessId,
          bankAccountId,
          transactionId,
          holderName,
          accountLast4,
          ifsc,
          amountPaise,
          status,
          bankRef,
          reason,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        requestId: { $ref: '#/components/schemas/RequestId' }
        businessId: { type: string, format: uuid }
        bankAccountId: { type: string, format: uuid }
        transactionId: { type: string, format: uuid }
        holderName: { type: string }
        accountLast4: { type: string }
        ifsc: { type: string }
        amountPaise: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/WithdrawalStatus' }
        bankRef: { type: string, nullable: true }
        reason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    WithdrawalList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Withdrawal' } }
        nextCursor: { type: string, nullable: true }
    TicketStatus:
      type: string
      enum: [open, answered, closed]
    MessageAuthor:
      type: string
      enum: [merchant, agent]
    CreateTicketRequest:
      type: object
      description: 'A retry with the same `requestId` returns the same ticket.'
      additionalProperties: false
      required: [subject, message]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        subject:
          {
            type: string,
            maxLength: 1000,
            description: 'At most 120 characters after trimming.',
          }
        message:
          {
            type: string,
            maxLength: 10000,
            description: 'At most 4000 characters after trimming.',
          }
        transactionId: { type: string, format: uuid, nullable: true }
        attachmentId: { type: string, format: uuid, nullable: true }
    CreateTicketMessageRequest:
      type: object
      description: 'A retry with the same `requestId` returns the same message.'
      additionalProperties: false
      required: [body]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        body:
          {
            type: string,
            maxLength: 10000,
            description: 'At most 4000 characters after trimming; may be empty with an attachment.',
          }
        attachmentId: { type: string, format: uuid, nullable: true }
    SupportTicket:
      type: object
      required:
        [
          id,
          businessId,
          userId,
          username,
          subject,
          transactionId,
          status,
          hasUnreadReply,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        businessId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        username: { type: string }
        subject: { type: string }
        transactionId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'Null when the reader may not see the transaction.',
          }
        status: { $ref: '#/components/schemas/TicketStatus' }
        hasUnreadReply: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    SupportTicketList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/SupportTicket' } }
        nextCursor: { type: string, nullable: true }
    SupportTicketDetail:
      allOf:
        - $ref: '#/components/schemas/SupportTicket'
        - type: object
          required: [messages]
          properties:
            messages:
              {
                type: array,
                items: { $ref: '#/components/schemas/TicketMessage' },
              }
    TicketMessage:
      type: object
      required: [id, ticketId, author, body, attachmentId, createdAt]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MessageAuthor' }
        body: { type: string }
        attachmentId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
    Attachment:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    PaymentConfirmation:
      type: object
      required: [status]
      properties:
        requestId:
          {
            type: string,
            maxLength: 100,
            nullable: true,
            description: "The URI's `tr`. A static payment has none, or one of the provider's own.",
          }
        upiRef: { type: string, maxLength: 100, nullable: true }
        status: { type: string, enum: [success, failed] }
        amountPaise:
          {
            type: integer,
            format: int64,
            minimum: 1,
            maximum: 100000000000,
            nullable: true,
            description: 'Omit it only when the provider enforces the requested amount.',
          }
        payeeVpa: { type: string, maxLength: 400, nullable: true }
        payerVpa: { type: string, maxLength: 400, nullable: true }
        feePaise:
          {
            type: integer,
            format: int64,
            minimum: 0,
            maximum: 100000000000,
            nullable: true,
          }
        reason: { type: string, maxLength: 2000, nullable: true }
    WithdrawalUpdate:
      type: object
      required: [withdrawalId, status]
      properties:
        withdrawalId: { type: string, format: uuid }
        status: { type: string, enum: [processing, paid, rejected, reversed] }
        bankRef: { type: string, maxLength: 100, nullable: true }
        reason: { type: string, maxLength: 2000, nullable: true }
    VerificationResult:
      type: string
      enum: [verified, failed]
    BankAccountVerification:
      type: object
      required: [bankAccountId, status]
      properties:
        bankAccountId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/VerificationResult' }
        reason: { type: string, maxLength: 2000, nullable: true }
    VpaVerification:
      type: object
      required: [businessId, vpa, status]
      properties:
        businessId: { type: string, format: uuid }
        vpa: { type: string, maxLength: 400 }
        status: { $ref: '#/components/schemas/VerificationResult' }
        reason: { type: string, maxLength: 2000, nullable: true }
    ProviderOutcome:
      type: string
      description: '`ignored` is a duplicate or an update that changes nothing.'
      enum: [applied, ignored, pending_review]
    ProviderResult:
      type: object
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/ProviderOutcome' }
    LiveAuthMessage:
      type: object
      description: "The client's first message on `/live`."
      additionalProperties: false
      required: [type, token]
      properties:
        type: { type: string, enum: [auth] }
        token: { type: string }
    LiveSignal:
      type: object
      description: '`ready` follows authentication, once events are delivered; `heartbeat` follows every 20 seconds.'
      required: [type]
      properties:
        type: { type: string, enum: [ready, heartbeat] }
    TicketChange:
      type: object
      required: [ticketId, status]
      properties:
        ticketId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TicketStatus' }
    TransactionUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [transaction.updated] }
        data: { $ref: '#/components/schemas/Transaction' }
    CollectionStatusEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [collection.status] }
        data: { $ref: '#/components/schemas/CollectionRequest' }
    WalletUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [wallet.updated] }
        data: { $ref: '#/components/schemas/Wallet' }
    WithdrawalUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [withdrawal.updated] }
        data: { $ref: '#/components/schemas/Withdrawal' }
    BankAccountUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [bank_account.updated] }
        data: { $ref: '#/components/schemas/BankAccount' }
    BusinessUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [business.updated] }
        data: { $ref: '#/components/schemas/Business' }
    TicketReplyEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [ticket.reply] }
        data: { $ref: '#/components/schemas/TicketMessage' }
    TicketUpdatedEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [ticket.updated] }
        data: { $ref: '#/components/schemas/TicketChange' }
    LiveMessage:
      description: Every message that the server sends on `/live`.
      oneOf:
        - $ref: '#/components/schemas/LiveSignal'
        - $ref: '#/components/schemas/TransactionUpdatedEvent'
        - $ref: '#/components/schemas/CollectionStatusEvent'
        - $ref: '#/components/schemas/WalletUpdatedEvent'
        - $ref: '#/components/schemas/WithdrawalUpdatedEvent'
        - $ref: '#/components/schemas/BankAccountUpdatedEvent'
        - $ref: '#/components/schemas/BusinessUpdatedEvent'
        - $ref: '#/components/schemas/TicketReplyEvent'
        - $ref: '#/components/schemas/TicketUpdatedEvent'
