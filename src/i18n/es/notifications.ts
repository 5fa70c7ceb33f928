import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  new: 'Nueva',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar todo como leído',
  markedAllRead: 'Todo marcado como leído',
  emptyTitle: 'Aún no hay notificaciones',
  emptyMessage:
    'Aquí verás los cambios de horario, los turnos vacantes y las respuestas a tus solicitudes.',
  emptyAction: 'Elegir tus avisos',
  channels: {
    reminders: 'Recordatorios de turnos',
    updates: 'Horario, solicitudes y mensajes',
  },
  categories: {
    reminder: { title: 'Mis turnos', description: 'Recordatorios y cambios' },
    open_shift: { title: 'Turnos vacantes', description: 'Para postularte' },
    bid: { title: 'Postulaciones', description: 'Cierre y resultado' },
    swap: {
      title: 'Intercambios y reemplazos',
      description: 'Ofertas y decisiones',
    },
    pto: { title: 'Tiempo libre', description: 'Solicitudes y decisiones' },
    event: { title: 'Eventos', description: 'Novedades y cambios' },
    message: { title: 'Mensajes', description: 'De administración' },
  },
  setup: {
    title: 'No pierdas ningún turno',
    turnOn: 'Activar',
    dismiss: 'Ahora no',
    request: {
      text: 'Recibe un recordatorio antes de cada turno y un aviso cuando cambie tu horario.',
      action: 'Activar notificaciones',
    },
    unblock: {
      text: 'Este teléfono bloquea las notificaciones de Turnout, así que no recibes recordatorios ni avisos.',
      action: 'Abrir ajustes del teléfono',
    },
    allowExactAlarms: {
      text: 'Los recordatorios pueden llegar hasta una hora tarde si no permites «Alarmas y recordatorios» para Turnout.',
      action: 'Permitir recordatorios puntuales',
    },
  },
  config: {
    title: 'Configurar avisos',
    explanation:
      'Elige qué avisos pueden llegar a los teléfonos. Cada miembro puede desactivar más. Todo sigue apareciendo en la lista de notificaciones de la app.',
    remindersOff:
      'Con «Mis turnos» desactivado, nadie recibe un recordatorio antes de su turno.',
  },
  errors: {},
};
