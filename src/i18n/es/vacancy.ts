import type { vacancy as english } from '../en/vacancy';

export const vacancy: typeof english = {
  title: 'Cubrir vacante',
  fill: 'Cubrir',
  posted: 'Vacante publicada',
  kinds: { volunteer: 'Voluntarios', mandatory: 'Obligatorio' },
  search: 'Buscar por nombre',
  call: 'Llamar a {{name}}',
  noPhone: 'Sin teléfono',
  hasBid: 'Se postuló',
  emptyTitle: 'No hay nadie disponible',
  emptyMessage:
    'Todos los que tienen este puesto trabajan o tienen tiempo libre. Una parte más corta puede ser más fácil de cubrir.',
  volunteer: {
    action: 'Asignar',
    title: '¿Asignar a {{name}}?',
    message: 'El turno pasa a su horario y se cierran las demás postulaciones.',
    outOfOrder:
      'Esto se salta a un postulante con más prioridad y se registra como fuera de orden.',
    result: 'Asignado a {{name}}',
  },
  mandatory: {
    action: 'Convocar',
    title: '¿Convocar a {{name}}?',
    message:
      'Deberá confirmar que recibió la orden y pasará al final de la lista obligatoria.',
    outOfOrder:
      'No encabeza la lista obligatoria, así que se registra como fuera de orden.',
    result: 'Se convocó a {{name}}',
  },
  reasonHint: 'Quienes aprueban pueden leerlo en el historial del turno.',
  filled: '{{name}} trabaja este turno.',
  nextPart: 'Cubrir la siguiente parte',
  acknowledgement: {
    request: 'Este turno es obligatorio. Confirma que recibiste la orden.',
    action: 'Confirmar',
    result: 'Confirmado',
    pending: 'Se convocó a {{name}} y aún no ha confirmado.',
    done: 'Turno obligatorio. Confirmado el {{time}}.',
  },
  award: {
    title: 'Prioridad al adjudicar',
    awarded: 'Adjudicado a {{name}}',
    volunteer: '{{name}} se ofreció',
    mandatory: 'Se convocó a {{name}}',
    approver: 'Lo decidió {{name}}',
    inOrder: 'En orden',
    outOfOrder: 'Fuera de orden',
    chosen: 'Lo obtuvo',
    hadBid: 'Se postuló',
    hadConflict: 'No disponible',
    omitted_one: 'Había {{count}} miembro elegible más.',
    omitted_other: 'Había {{count}} miembros elegibles más.',
  },
  split: {
    title: 'Dividir turno',
    action: 'Dividir',
    partCount: 'Número de partes',
    part: 'Parte {{number}}',
    partStart: 'Inicio de la parte {{number}}',
    partDate: 'Día de la parte {{number}}',
    preview: 'Así quedará',
    submit: 'Dividir en {{count}} partes',
    assigneeKept: '{{name}} conserva todas las partes hasta que se cambien.',
    bidsClosed_one:
      'Se cerrará su postulación. Esa persona podrá postularse a cada parte.',
    bidsClosed_other:
      'Se cerrarán sus {{count}} postulaciones. Esas personas podrán postularse a cada parte.',
    result: 'Dividido en {{count}} partes',
  },
  errors: {
    invalid_split:
      'Cada parte debe empezar después de la anterior y antes de que termine el turno.',
    shift_not_splittable:
      'Solo se puede dividir un turno publicado o vacante que no haya terminado.',
    shift_not_mandatory: 'Este turno no necesita confirmación.',
  },
};
