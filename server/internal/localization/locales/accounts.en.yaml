mail:
  sign_in:
    subject: '{{.Code}} is your Turnout sign-in code'
    heading: Your sign-in code
    introduction: 'Enter this code to sign in to {{.OrganizationName}}.'
    footnote: It works once and expires in 10 minutes. Never share it. If you did not ask for it, you can ignore this email.
  create_organization:
    subject: '{{.Code}} is your Turnout setup code'
    heading: Confirm your email
    introduction: 'Enter this code to create the organization {{.OrganizationName}}.'
    footnote: It works once and expires in 10 minutes. Never share it. If you did not ask for it, you can ignore this email.
  invitation:
    subject: 'Join {{.OrganizationName}} on Turnout'
    heading: You are on the roster
    introduction: '{{.OrganizationName}} uses Turnout for shifts, trades and time. Open the Turnout app on your phone and enter this organization code.'
    footnote: 'Sign in with {{.Email}}. There is no password: we email you a one-time code. Your administrator can tell you where to get the app.'
sign_in_page:
  signInTitle: Sign in
  signInIntroduction: Enter the email address that your organization has for you.
  createTitle: Set up your organization
  createIntroduction: Choose its code and confirm your email. You will be its first administrator.
  organizationCodeLabel: Organization code
  organizationCodeHint: Your team types this to sign in. Use 3 to 32 letters, digits or hyphens.
  emailLabel: Email
  sendCode: Email me a code
  codeTitle: Check your email
  codeIntroduction: We sent an 8-digit code to
  codeLabel: Sign-in code
  codeHint: It expires in 10 minutes. Not there? Check your spam folder.
  verifyCode: Continue
  resendCode: Send a new code
  codeResent: We sent a new code. Use the latest one.
  changeAddress: Change email
  doneTitle: Email confirmed
  doneIntroduction: Return to the app to finish.
  openApp: Open Turnout
  failureTitle: This link does not work
  errors:
    invalid_email: Enter a complete email address, such as name@agency.org.
    invalid_organization_code: Use 3 to 32 letters, digits or hyphens, with no spaces.
    organization_code_taken: Another organization has this code. Choose a different one.
    creator_not_allowed: This address may not create an organization. Ask whoever runs your Turnout server to allow it.
    unknown_organization: No organization has this code. Return to the app and check it.
    invalid_redirect_uri: This server does not recognize the app that opened the page. Start again from Turnout.
    incomplete_code: Enter the 8 digits from the email.
    incorrect_code: That code is not right. Check the latest email and try again.
    code_expired: That code has expired or was already used. Send a new code.
    too_many_attempts: Too many wrong tries. Send a new code.
    too_many_codes: Too many codes were requested. Try again in {retryAfterMinutes} min.
    email_rejected: Mail cannot be delivered to this address. Check its spelling.
    mail_unavailable: The email could not be sent. Try again in a moment.
    unreachable: Cannot reach the server. Check your connection and try again.
    unexpected: Something went wrong. Try again in a moment.
