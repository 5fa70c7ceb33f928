import type { account as english } from '../en/account';

export const account: typeof english = {
  appName: 'Turnout',
  signIn: {
    tagline: 'Tus turnos, intercambios y horas en un solo lugar',
    organizationCode: 'Código de organización',
    submit: 'Iniciar sesión',
    hint: 'Tu administrador tiene el código. Para terminar, te enviaremos por correo un código de un solo uso.',
    createOrganization: 'Crear una organización',
    interrupted: 'No se inició la sesión.',
    notEnrolledHint:
      'Pide a tu administrador que agregue tu correo, o inicia sesión con otro.',
    unsentPunches_one:
      'Hay {{count}} marcación pendiente en este teléfono. Se enviará cuando inicie sesión quien la hizo.',
    unsentPunches_other:
      'Hay {{count}} marcaciones pendientes en este teléfono. Cada una se enviará cuando inicie sesión quien la hizo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Dejarás de recibir recordatorios y notificaciones en este teléfono. Para volver a entrar necesitarás un código enviado a tu correo.',
    unsentPunches_one:
      'Hay {{count}} marcación sin enviar. Se queda en este teléfono y solo llegará a tu hoja de horas cuando vuelvas a iniciar sesión aquí.',
    unsentPunches_other:
      'Hay {{count}} marcaciones sin enviar. Se quedan en este teléfono y solo llegarán a tu hoja de horas cuando vuelvas a iniciar sesión aquí.',
  },
  more: {
    admin: { title: 'Administración', hint: 'Horario, personal y nómina' },
    supervisor: { title: 'Equipo', hint: 'Ausencias, cobertura y horas' },
    timecard: { hint: 'Horas por período de pago' },
    timeOff: { hint: 'Saldos y solicitudes' },
    messages: { hint: 'De la administración' },
    settings: { hint: 'Recordatorios, avisos e idioma' },
    unread_one: '{{count}} nuevo',
    unread_other: '{{count}} nuevos',
  },
  errors: {
    unknown_organization:
      'Ninguna organización tiene este código. Confírmalo con tu administrador.',
    sign_in_expired: 'Ese inicio de sesión venció. Inicia sesión de nuevo.',
  },
};
