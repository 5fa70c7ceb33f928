mail:
  sign_in:
    subject: '{{.Code}} es tu código de acceso a Turnout'
    heading: Tu código de acceso
    introduction: 'Escribe este código para iniciar sesión en {{.OrganizationName}}.'
    footnote: Sirve una sola vez y vence en 10 minutos. No lo compartas. Si no lo pediste, puedes ignorar este correo.
  create_organization:
    subject: '{{.Code}} es tu código para configurar Turnout'
    heading: Confirma tu correo
    introduction: 'Escribe este código para crear la organización {{.OrganizationName}}.'
    footnote: Sirve una sola vez y vence en 10 minutos. No lo compartas. Si no lo pediste, puedes ignorar este correo.
  invitation:
    subject: 'Únete a {{.OrganizationName}} en Turnout'
    heading: Ya estás en la plantilla
    introduction: '{{.OrganizationName}} usa Turnout para turnos, intercambios y horas. Abre la app Turnout en tu teléfono y escribe este código de organización.'
    footnote: 'Inicia sesión con {{.Email}}. No hay contraseña: te enviamos un código de un solo uso. Tu administrador puede decirte dónde conseguir la app.'
sign_in_page:
  signInTitle: Inicia sesión
  signInIntroduction: Escribe el correo con el que te registró tu organización.
  createTitle: Configura tu organización
  createIntroduction: Elige su código y confirma tu correo. Serás su primer administrador.
  organizationCodeLabel: Código de organización
  organizationCodeHint: Tu personal lo escribe para iniciar sesión. Usa de 3 a 32 letras, números o guiones.
  emailLabel: Correo electrónico
  sendCode: Enviarme un código
  codeTitle: Revisa tu correo
  codeIntroduction: Enviamos un código de 8 dígitos a
  codeLabel: Código de acceso
  codeHint: Vence en 10 minutos. ¿No llegó? Revisa el correo no deseado.
  verifyCode: Continuar
  resendCode: Enviar otro código
  codeResent: Enviamos otro código. Usa el más reciente.
  changeAddress: Cambiar correo
  doneTitle: Correo confirmado
  doneIntroduction: Vuelve a la app para terminar.
  openApp: Abrir Turnout
  failureTitle: Este enlace no funciona
  errors:
    invalid_email: Escribe un correo completo, como nombre@agencia.org.
    invalid_organization_code: Usa de 3 a 32 letras sin acentos, números o guiones, sin espacios.
    organization_code_taken: Otra organización ya tiene este código. Elige uno distinto.
    creator_not_allowed: Este correo no puede crear una organización. Pide que lo autorice quien administra tu servidor de Turnout.
    unknown_organization: Ninguna organización tiene este código. Vuelve a la app y revísalo.
    invalid_redirect_uri: Este servidor no reconoce la app que abrió la página. Empieza de nuevo desde Turnout.
    incomplete_code: Escribe los 8 dígitos del correo.
    incorrect_code: Ese código no es correcto. Revisa el correo más reciente e inténtalo de nuevo.
    code_expired: Ese código venció o ya se usó. Pide otro código.
    too_many_attempts: Demasiados intentos fallidos. Pide otro código.
    too_many_codes: Se pidieron demasiados códigos. Inténtalo de nuevo en {retryAfterMinutes} min.
    email_rejected: No se puede entregar correo a esta dirección. Revisa que esté bien escrita.
    mail_unavailable: No se pudo enviar el correo. Inténtalo de nuevo en un momento.
    unreachable: No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.
    unexpected: Algo salió mal. Inténtalo de nuevo en un momento.
