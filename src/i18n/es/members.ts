import type { members as english } from '../en/members';

export const members: typeof english = {
  title: 'Miembros',
  add: 'Agregar miembro',
  import: 'Importar miembros',
  search: 'Buscar miembros',
  inactive: 'Inactivo',
  noResultsHint: 'Nadie coincide. Revisa la ortografía o quita un filtro.',
  empty: {
    title: 'Por ahora solo estás tú',
    message:
      'Agrega a las personas una por una, o importa tu plantilla desde una hoja de cálculo.',
  },
  filters: {
    inactive: 'Inactivos',
    supervisor: 'Supervisores',
    admin: 'Administradores',
  },
  detail: {
    title: 'Miembro',
    ownTitle: 'Tu perfil',
    inactiveNotice:
      'Cuenta desactivada. No puede iniciar sesión ni recibir turnos.',
    noPosition: 'Sin puesto',
    noUnit: 'Sin unidad',
    employeeNumber: 'Empleado {{employeeNumber}}',
    hired: 'Ingresó el {{date}}',
    upcomingShifts: 'Próximos turnos',
    noShifts: 'Sin turnos en las próximas {{weekCount}} semanas.',
    showMoreShifts: 'Ver {{weekCount}} semanas',
    records: 'Registros',
    auditLog: 'Registro de cambios',
  },
  linkFailed: {
    tel: 'Este dispositivo no puede llamar. El número es {{address}}.',
    mailto:
      'Este dispositivo no tiene app de correo. La dirección es {{address}}.',
  },
  form: {
    createTitle: 'Nuevo miembro',
    editTitle: 'Editar miembro',
    name: 'Nombre completo',
    email: 'Correo electrónico',
    emailHint: 'Aquí recibirá su código para iniciar sesión.',
    emailChangeHint: 'Si lo cambias, se cierran todas sus sesiones.',
    phone: 'Teléfono',
    role: 'Rol',
    positions: 'Puestos',
    positionsHint: 'Solo puede tomar turnos en estos puestos.',
    employeeNumber: 'Número de empleado',
    employeeNumberHint: 'Aparece en las exportaciones de nómina.',
    hireDate: 'Fecha de ingreso',
    hireDateHint: 'Define la antigüedad para postulaciones y acumulación.',
    sendInvitation: 'Enviar invitación',
    sendInvitationHint: 'Con el código de tu organización',
  },
  roleHints: {
    worker: 'Trabaja, se postula, intercambia y pide tiempo libre.',
    supervisor: 'Además aprueba solicitudes y cubre vacantes en sus unidades.',
    admin: 'Gestiona el horario, el personal y la configuración.',
  },
  access: { title: 'Acceso', invite: 'Enviar invitación' },
  signOut: {
    action: 'Cerrar sus sesiones',
    title: '¿Cerrar todas las sesiones de {{name}}?',
    message:
      'Úsalo si perdió el teléfono. Se cierra la sesión en todos sus dispositivos y su enlace de calendario deja de funcionar. Podrá volver a entrar con su correo.',
  },
  deactivation: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    message:
      'Se conservan sus turnos pasados, hojas de horas y saldos. Puedes reactivar su cuenta más adelante.',
    access: 'Se cierran sus sesiones y deja de recibir notificaciones.',
    shiftInProgress: 'Su turno actual termina ahora y el resto queda vacante.',
    futureShiftCount_one: '{{count}} turno futuro queda vacante.',
    futureShiftCount_other: '{{count}} turnos futuros quedan vacantes.',
    draftCount_one: '{{count}} borrador queda sin asignar.',
    draftCount_other: '{{count}} borradores quedan sin asignar.',
    bidCount_one: 'Se retira {{count}} postulación.',
    bidCount_other: 'Se retiran {{count}} postulaciones.',
    swapCount_one: 'Se cancela {{count}} intercambio o reemplazo pendiente.',
    swapCount_other:
      'Se cancelan {{count}} intercambios o reemplazos pendientes.',
    timeOffCount_one:
      'Se cancela {{count}} solicitud de tiempo libre pendiente.',
    timeOffCount_other:
      'Se cancelan {{count}} solicitudes de tiempo libre pendientes.',
    approvedTimeOffCount_one:
      'Se conserva {{count}} solicitud de tiempo libre aprobada. Cancélala si no debe pagarse.',
    approvedTimeOffCount_other:
      'Se conservan {{count}} solicitudes de tiempo libre aprobadas. Cancela las que no deban pagarse.',
  },
  reactivation: {
    action: 'Reactivar',
    title: '¿Reactivar a {{name}}?',
    message:
      'Podrá iniciar sesión y recibir turnos de nuevo. No recupera los turnos que quedaron vacantes.',
  },
  toasts: {
    added: 'Se agregó a {{name}}',
    saved: 'Se actualizaron los datos de {{name}}',
    deactivated: 'Se desactivó a {{name}}',
    reactivated: 'Se reactivó a {{name}}',
    invited: 'La invitación para {{name}} va en camino',
    signedOut: 'Se cerraron las sesiones de {{name}}',
  },
  audienceKinds: { all: 'Todos', units: 'Unidades', members: 'Personas' },
  errors: {
    email_taken:
      '{{memberName}} ya tiene este correo. Si su cuenta está desactivada, reactívala.',
    employee_number_taken: '{{memberName}} ya tiene este número de empleado.',
    last_admin:
      'Es el único administrador activo. Primero nombra a otro administrador.',
  },
};
