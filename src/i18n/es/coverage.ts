import type { coverage as english } from '../en/coverage';

export const coverage: typeof english = {
  title: 'Cobertura',
  states: {
    staffed: 'Cubierto',
    posted: 'Vacante publicada',
    short: 'Falta personal',
  },
  staffed: '{{requiredCount}} de {{requiredCount}} cubiertos',
  needsPosition: 'Necesita {{missingCount}} {{positionName}}',
  needsPeople_one: 'Necesita {{count}} persona',
  needsPeople_other: 'Necesita {{count}} personas',
  missing_one: 'Falta {{count}}',
  missing_other: 'Faltan {{count}}',
  fullyStaffed_one: 'El mínimo de {{count}} persona se cumple a toda hora.',
  fullyStaffed_other: 'El mínimo de {{count}} personas se cumple a toda hora.',
  post: 'Publicar como vacante',
  posted_one: '{{count}} turno vacante publicado',
  posted_other: '{{count}} turnos vacantes publicados',
  alreadyPosted: 'Ya no hace falta publicar un turno vacante.',
  fill: 'Buscar a alguien',
  gapEnded: 'Este horario ya pasó.',
  setMinimums: 'Definir mínimos',
  emptyForSupervisor:
    'Verás dónde falta personal cuando un administrador defina los mínimos de tus unidades.',
  requirements: {
    title: 'Personal mínimo',
    emptyTitle: 'Aún no hay mínimos',
    emptyMessage:
      'Indica cuántas personas necesita cada unidad y Turnout te mostrará dónde faltan.',
    minimum: 'Mín. {{minCount}}',
    add: 'Agregar un mínimo',
    edit: 'Editar mínimo',
    minCount: 'Mínimo de personas en servicio',
    weekdays: 'Días',
    startTime: 'Desde',
    endTime: 'Hasta',
    timeHint:
      'La misma hora dos veces son 24 horas. Un final más temprano es al día siguiente.',
    saved: 'Mínimo guardado',
    remove: 'Quitar mínimo',
    removeTitle: '¿Quitar este mínimo?',
    removeMessage:
      'Ya no se avisará cuando falte personal. Los turnos ya publicados se conservan.',
    removed: 'Mínimo quitado',
  },
  errors: {
    too_many_requirements:
      'Una organización puede tener 10,000 mínimos. Quita uno primero.',
  },
};
