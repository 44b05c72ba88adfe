paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Exchange an email and a password for a session
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Renew the token and read the current user and fleet
      security: [{ bearerAuth: [driver, manager] }]
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/reset-codes:
    post:
      operationId: requestResetCode
      summary: Email a password reset code, if the address has an account
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailRequest' } } }
      responses:
        '204': { description: Accepted }
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Set a new password with an emailed code, and revoke earlier tokens
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetPasswordRequest' } }
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /fleets:
    post:
      operationId: createFleet
      summary: Create a fleet and its first manager
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateFleetRequest' } }
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /fleets/join:
    post:
      operationId: joinFleet
      summary: Create a driver in the fleet that has the invite code
      security: []
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinFleetRequest' } } }
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /me:
    put:
      operationId: updateProfile
      summary: Replace the caller's profile
      tags: [Users]
      security: [{ bearerAuth: [driver, manager] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileRequest' } } }
      responses:
        '200':
          description: The saved user
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /me/password:
    put:
      operationId: changePassword
      summary: Set a new password, and revoke the caller's earlier tokens
      security: [{ bearerAuth: [driver, manager] }]
      x-rate-limited: true
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } }
      responses:
        '200':
          description: A session whose token lasts 30 days
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /fleet:
    get:
      operationId: getFleetDetails
      summary: Read the fleet's details
      tags: [Fleet]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The fleet
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetDetails' } } }
    put:
      operationId: updateFleetDetails
      summary: Replace the fleet's details
      description: A changed `timezone` or `cycleRule` is a 409 once the fleet has logs.
      tags: [Fleet]
      security: [{ bearerAuth: [manager] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FleetDetailsRequest' } }
      responses:
        '200':
          description: The saved fleet
          content: { application/json: { schema: { $ref: '#/components/schemas/Fleet' } } }
  /fleet/invite-code:
    get:
      operationId: getInviteCode
      summary: Read the fleet's invite code
      tags: [InviteCode]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The current invite code
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
    post:
      operationId: replaceInviteCode
      summary: Replace the invite code; the old one stops working
      tags: [InviteCode]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The current invite code
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
  /fleet/invitations:
    post:
      operationId: sendInvitation
      summary: Email the invite code
      security: [{ bearerAuth: [manager] }]
      x-rate-limited: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailRequest' } } }
      responses:
        '204': { description: Queued }
  /users:
    get:
      operationId: listUsers
      summary: List the fleet's drivers and managers by name
      tags: [Users]
      security: [{ bearerAuth: [manager] }]
      responses:
        '200':
          description: The users
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/User' } }
  /users/{userId}:
    patch:
      operationId: updateMembership
      summary: Change a user's role, or deactivate or reactivate the user
      tags: [Users]
      security: [{ bearerAuth: [manager] }]
      parameters:
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipRequest' }
            example: { active: false }
      responses:
        '200':
          description: The saved user
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
components:
  schemas:
    Role: { type: string, enum: [driver, manager] }
    Locale: { type: string, enum: [en, es] }
    CycleRule: { type: string, enum: [US70_8, US60_7] }
    Email:
      type: string
      description: Letter case and surrounding spaces are ignored
      maxLength: 254
      pattern: '^\s*[^\s@\x00<>,;"]+@[^\s@\x00<>,;"]+\.[^\s@\x00<>,;"]+\s*$'
    Password: { type: string, minLength: 8, maxLength: 72 }
    TypedCode:
      type: string
      description: Letter case, spaces and hyphens are ignored
      minLength: 6
      maxLength: 20
    Timezone: { type: string, description: An IANA name, minLength: 1, maxLength: 64 }
    LicenceNumber: { type: string, maxLength: 40 }
    UsdotNumber: { type: string, pattern: '^\s*\d{0,9}\s*$' }
    Address: { type: string, minLength: 1, maxLength: 200, pattern: '^\s*[^\s\x00][^\x00]*$' }
    User:
      type: object
      required: [id, role, displayName, email, licenceNo, locale, active, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        email: { type: string, description: Empty after a deletion request }
        licenceNo: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        active: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deletionRequestedAt: { $ref: '#/components/schemas/Timestamp' }
    Fleet:
      type: object
      required: [id, name, timezone, cycleRule, officeAddress, usdotNumber]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timezone: { type: string }
        cycleRule: { $ref: '#/components/schemas/CycleRule' }
        officeAddress: { type: string }
        usdotNumber: { type: string }
    FleetDetails:
      type: object
      required: [fleet, hasLogs]
      properties:
        fleet: { $ref: '#/components/schemas/Fleet' }
        hasLogs: { type: boolean, description: Logs fix the time zone and the cycle rule }
    Session:
      type: object
      required: [token, user, fleet, serverTime]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        fleet: { $ref: '#/components/schemas/Fleet' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    Invitation:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { type: string }
    CurrentPassword: { type: string, minLength: 1, maxLength: 72 }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
    EmailRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/TypedCode' }
        password: { $ref: '#/components/schemas/Password' }
    CreateFleetRequest:
      type: object
      additionalProperties: false
      required:
        [fleetName, timezone, cycleRule, officeAddress, displayName, email, password, locale]
      properties:
        fleetName: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        cycleRule: { $ref: '#/components/schemas/CycleRule' }
        officeAddress: { $ref: '#/components/schemas/Address' }
        usdotNumber: { $ref: '#/components/schemas/UsdotNumber' }
        displayName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        locale: { $ref: '#/components/schemas/Locale' }
    JoinFleetRequest:
      type: object
      additionalProperties: false
      required: [inviteCode, displayName, email, password, locale]
      properties:
        inviteCode: { $ref: '#/components/schemas/TypedCode' }
        displayName: { $ref: '#/components/schemas/Name' }
        licenceNo: { $ref: '#/components/schemas/LicenceNumber' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        locale: { $ref: '#/components/schemas/Locale' }
    ProfileRequest:
      type: object
      additionalProperties: false
      required: [displayName, locale]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        licenceNo: { $ref: '#/components/schemas/LicenceNumber' }
        locale: { $ref: '#/components/schemas/Locale' }
    MembershipRequest:
      type: object
      additionalProperties: false
      properties:
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, password]
      properties:
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
        password: { $ref: '#/components/schemas/Password' }
    FleetDetailsRequest:
      type: object
      additionalProperties: false
      required: [fleetName, timezone, cycleRule, officeAddress]
      properties:
        fleetName: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        cycleRule: { $ref: '#/components/schemas/CycleRule' }
        officeAddress: { $ref: '#/components/schemas/Address' }
        usdotNumber: { $ref: '#/components/schemas/UsdotNumber' }
