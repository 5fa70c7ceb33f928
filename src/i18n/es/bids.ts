import type { bids as english } from '../en/bids';

export const bids: typeof english = {
  filters: { my_positions: 'Para mí', my_bids: 'Postulados', all: 'Todos' },
  counts: {
    my_positions_one: '{{total}} turno para tus puestos',
    my_positions_other: '{{total}} turnos para tus puestos',
    my_bids_one: '{{total}} postulación pendiente',
    my_bids_other: '{{total}} postulaciones pendientes',
    all_one: '{{total}} turno sin cubrir',
    all_other: '{{total}} turnos sin cubrir',
  },
  empty: {
    my_positions: {
      title: 'No hay vacantes para ti',
      message: 'Los turnos de tus puestos aparecen aquí al quedar vacantes.',
    },
    my_bids: {
      title: 'Sin postulaciones pendientes',
      message: 'Tus postulaciones resueltas están en Solicitudes.',
    },
    all: {
      title: 'No hay turnos vacantes',
      message: 'Los turnos sin cubrir aparecen aquí.',
    },
  },
  showAll: 'Ver todas las vacantes',
  post: 'Publicar turno vacante',
  bid: 'Postularme',
  noBids: 'Sin postulaciones',
  bidCount_one: '{{count}} postulación',
  bidCount_other: '{{count}} postulaciones',
  onlyOwnBid: 'Solo tú por ahora',
  ownAndOtherBids_one: 'Tú y {{count}} más',
  ownAndOtherBids_other: 'Tú y {{count}} más',
  ownRank: 'Tu lugar: {{rank}} de {{total}}',
  rank: 'Lugar {{rank}} de {{total}}',
  rankLabel: 'Lugar {{rank}}',
  closesIn: 'Cierra en {{duration}}',
  closesAt: 'Cierra el {{time}}',
  closed: 'Cerrado',
  openUntilFilled: 'Abierto hasta cubrirse',
  reviewBids: 'Revisar',
  sheet: {
    title: 'Postularte a este turno',
    notePlaceholder: 'Algo que deba saber quien decide',
    noteHint: 'Solo quienes aprueban ven tu nombre y tu nota.',
    submit: 'Enviar',
  },
  placed: 'Postulación enviada',
  results: {
    award: 'Adjudicado a {{name}}',
    reject: 'Postulación rechazada',
    withdraw: 'Postulación retirada',
  },
  consequences: {
    reject: 'Se avisará a {{name}} y el turno seguirá vacante.',
    withdraw: 'Puedes volver a postularte mientras el plazo siga abierto.',
  },
  ownBid: 'Tu postulación',
  placedAgo: 'Enviada {{elapsed}}',
  awardTitle: '¿Adjudicar a {{name}}?',
  awardMessage: 'Se avisará a los demás postulantes que no fueron elegidos.',
  review: {
    title: 'Postulaciones',
    emptyTitle: 'Nada que revisar',
    showCandidates: 'Ver a los elegibles',
    emptyMessage: 'Las postulaciones aparecen aquí por orden de prioridad.',
  },
  criteria: {
    seniority: 'Prioridad por antigüedad',
    fewest_extra_hours: 'Prioridad por menos horas adicionales',
    longest_since_award: 'Prioridad por más tiempo sin adjudicación',
    longest_since_mandatory:
      'Más tiempo sin turno obligatorio; luego, menor antigüedad',
  },
  reasons: {
    noHireDate: 'Sin fecha de ingreso',
    extraHours: '{{duration}} adicionales este año',
    lastAward: 'Última adjudicación: {{date}}',
    noAward: 'Aún sin adjudicaciones',
    lastMandatory: 'Último obligatorio: {{date}}',
    noMandatory: 'Sin turnos obligatorios',
    bid_time: 'Empate: por orden de postulación',
    name: 'Empate: por orden alfabético',
  },
  policy: {
    title: 'Orden de prioridad',
    introduction:
      'Elige quién va primero cuando varios miembros quieren el mismo turno vacante.',
    seniority: {
      title: 'Antigüedad',
      description: 'Va primero quien ingresó antes.',
    },
    fewest_extra_hours: {
      title: 'Menos horas adicionales',
      description:
        'Reparte las horas extra del año. Los intercambios y reemplazos no suman.',
    },
    longest_since_award: {
      title: 'Más tiempo sin adjudicación',
      description:
        'Los miembros se alternan. Quien gana un turno pasa al final.',
    },
    ties: 'En un empate gana quien ingresó antes y, luego, quien se postuló antes.',
    outOfOrder:
      'Quien se salte a un postulante con más prioridad debe indicar el motivo.',
    mandatory:
      'Los turnos obligatorios tienen su propia lista: más tiempo sin uno y, luego, menor antigüedad.',
  },
  errors: {
    already_bid: 'Ya te postulaste a este turno.',
    bidding_closed: 'El plazo para postularse terminó.',
    bid_not_pending: 'Esta postulación ya se resolvió o se retiró.',
    shift_not_open: 'Este turno ya no está vacante.',
    shift_ended: 'Este turno ya terminó.',
  },
};
