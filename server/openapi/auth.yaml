paths:
  /auth/organization:
    get:
      operationId: lookUpOrganization
      tags: [ auth ]
      summary: Check an organization code before the sign-in page opens
      security: []
      parameters:
        - name: organizationCode
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OrganizationLookup' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sign-in:
    get:
      operationId: getSignInPage
      tags: [ auth, raw ]
      summary: The page that the app opens in the system browser
      security: []
      parameters:
        - name: organizationCode
          in: query
          description: Without it, the page creates an organization.
          schema: { type: string, minLength: 1, maxLength: 64 }
        - { name: codeChallenge, in: query, required: true, schema: { type: string, minLength: 43, maxLength: 43 } }
        - { name: state, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: redirectUri, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 500 } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
        - name: appearance
          in: query
          description: Without it, the page follows the browser.
          schema: { type: string, enum: [ light, dark ] }
      responses:
        '200':
          description: OK
          content:
            text/html: { schema: { type: string } }
        '4XX':
          description: An unknown organizationCode or redirectUri gives a page; a malformed parameter gives JSON.
          content:
            text/html: { schema: { type: string } }
            application/json: { schema: { $ref: '#/components/schemas/Error' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [ auth ]
      summary: Mail a sign-in code
      description: An address gets 5 codes an hour, and a client network 200 an hour that are not verified.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SignInCodeInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SignInChallenge' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [ auth ]
      summary: Verify a sign-in code and get the redirect to the app
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SignInVerification' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SignInRedirect' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/token:
    post:
      operationId: exchangeToken
      tags: [ auth ]
      summary: Exchange the single-use token of the redirect for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TokenExchange' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionToken' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [ auth ]
      summary: Revoke the session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getMe
      tags: [ auth ]
      summary: Get the signed-in member; 404 not_enrolled when the address has none
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    OrganizationLookup:
      type: object
      required: [ organizationCode ]
      properties:
        organizationCode: { type: string }
    SignInCodeInput:
      type: object
      required: [ organizationCode, email, codeChallenge, state, redirectUri ]
      properties:
        organizationCode: { type: string, minLength: 1, maxLength: 64 }
        email: { type: string, minLength: 3, maxLength: 254 }
        codeChallenge: { type: string, minLength: 43, maxLength: 43, description: 'PKCE challenge, method S256.' }
        state: { type: string, minLength: 1, maxLength: 200 }
        redirectUri: { type: string, minLength: 1, maxLength: 500 }
        createOrganization: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
    SignInChallenge:
      type: object
      required: [ challengeId, expiresAt ]
      properties:
        challengeId: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
    SignInVerification:
      type: object
      required: [ challengeId, code ]
      properties:
        challengeId: { type: string, format: uuid }
        code: { type: string, minLength: 1, maxLength: 32 }
    SignInRedirect:
      type: object
      required: [ redirectUrl ]
      properties:
        redirectUrl: { type: string, description: The redirectUri with the query parameters token and state. }
    TokenExchange:
      type: object
      required: [ token, codeVerifier ]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
    SessionToken:
      type: object
      required: [ token, organizationCode, expiresAt ]
      properties:
        token: { type: string }
        organizationCode: { type: string }
        expiresAt: { type: string, format: date-time }
