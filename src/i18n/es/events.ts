import type { events as english } from '../en/events';

export const events: typeof english = {
  title: 'Eventos',
  detailTitle: 'Evento',
  create: 'Crear evento',
  edit: 'Editar evento',
  editHint: 'Se avisa del cambio a sus miembros',
  everyone: 'Todos',
  cancelled: 'Cancelado',
  start: 'Inicio',
  end: 'Fin',
  upcoming: {
    title: 'Próximos',
    empty: 'No hay eventos próximos',
    emptyHint:
      'Agrega una capacitación, reunión o inspección al horario de tus miembros.',
  },
  past: {
    title: 'Pasados',
    empty: 'No hay eventos pasados',
    emptyHint: 'Los eventos pasan aquí cuando terminan.',
  },
  form: {
    newEvent: 'Nuevo evento',
    title: 'Título',
    titleExample: 'Por ejemplo, curso de RCP',
    endDate: 'Último día',
    sameDay: 'El mismo día',
    nextDay: 'El día siguiente',
    unitsHint:
      'Sus miembros reciben un aviso y lo ven en su horario. Si no eliges ninguna, es para todos.',
    location: 'Lugar',
    created: 'Evento creado',
    updated: 'Evento guardado',
  },
  cancellation: {
    action: 'Cancelar evento',
    hint: 'Quítalo de todos los horarios',
    title: '¿Cancelar este evento?',
    consequence:
      'Se quita de todos los horarios y se avisa a sus miembros. No se puede deshacer.',
    keep: 'Mantener',
    done: 'Evento cancelado',
    notice: 'Este evento se canceló.',
  },
  calendar: {
    title: 'Agregar a mi calendario',
    introduction:
      'Mira tu horario de trabajo en el Calendario de Apple, Google Calendar u Outlook. Los cambios llegan solos, aunque un calendario puede tardar horas en mostrarlos.',
    contents: {
      shifts: 'Tus turnos',
      shiftsHint: 'Con unidad, puesto y notas',
      timeOff: 'Tiempo libre aprobado',
      timeOffHint: 'Nunca su tipo ni tu nota',
      events: 'Eventos',
      eventsHint: 'Capacitaciones y reuniones de tus unidades',
    },
    privacy:
      'Cualquiera que tenga tu enlace puede ver tu horario, por eso se muestra una sola vez.',
    create: 'Crear mi enlace',
    created: 'Tu enlace de calendario está listo',
    waiting: 'Esperando tu calendario',
    waitingHint: 'Ningún calendario ha usado tu enlace todavía.',
    connected: 'Calendario conectado',
    connectedHint:
      'Última consulta: {{elapsed}}. Turnout siempre tiene el horario más reciente.',
    subscribe: 'Abrir en mi calendario',
    noCalendarApp:
      'Ninguna app de este teléfono abre enlaces de calendario. Agrega el enlace de abajo en el sitio web de tu calendario.',
    address: 'Enlace para otros calendarios',
    addressHint:
      'Mantenlo presionado para copiarlo. En Google Calendar en la web, elige Otros calendarios y luego Desde URL. En Outlook, elige Agregar calendario y luego Suscribirse desde la web.',
    replace: {
      action: 'Obtener otro enlace',
      hint: 'Si lo perdiste o lo compartiste por error',
      title: '¿Reemplazar tu enlace?',
      consequence:
        'El enlace actual deja de funcionar. Cada calendario que lo use necesitará el nuevo.',
      confirm: 'Reemplazar',
    },
    turnOff: {
      action: 'Desactivar',
      hint: 'Deja de compartir tu horario',
      title: '¿Desactivar tu enlace?',
      consequence:
        'Tus calendarios dejan de actualizarse. Quita también Turnout de ellos para que no muestren turnos viejos.',
      confirm: 'Desactivar',
      done: 'Enlace de calendario desactivado',
    },
  },
  errors: { event_cancelled: 'Este evento ya se canceló.' },
};
