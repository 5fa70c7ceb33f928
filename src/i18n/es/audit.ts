import type { audit as english } from '../en/audit';
import { auditActions } from './auditActions';
import { auditFields } from './auditFields';

export const audit: typeof english = {
  title: 'Registro de cambios',
  serverActor: 'Turnout',
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  fromDate: 'Desde el {{date}}',
  rank: 'N.º {{rank}} de {{candidateCount}}',
  reasonHint: 'Queda en el registro',
  filters: {
    memberId: 'Miembro',
    kind: 'Tipo',
    dates: 'Días',
    datesTitle: 'Fecha del cambio',
    allKinds: 'Todo',
    clear: 'Quitar filtro: {{label}}',
  },
  kinds: {
    shift: 'Turnos e importaciones',
    bid: 'Adjudicaciones',
    swap: 'Intercambios',
    time_off: 'Tiempo libre',
    timecard: 'Hojas de horas',
    payroll: 'Nómina',
    member: 'Miembros',
    communication: 'Mensajes y eventos',
    setting: 'Ajustes',
  },
  empty: {
    title: 'Ningún cambio coincide',
    message: 'Prueba con otras fechas o quita un filtro.',
    action: 'Quitar filtros',
  },
  history: {
    title: 'Historial del turno',
    emptyTitle: 'Aún no hay cambios',
    emptyMessage:
      'Aquí verás las ediciones, las postulaciones, los intercambios y el tiempo libre de este turno.',
  },
  actions: auditActions,
  ...auditFields,
  errors: {},
};
