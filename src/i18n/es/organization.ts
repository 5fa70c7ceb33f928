import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  name: 'Nombre de la organización',
  setup: {
    title: 'Configuración inicial',
    progress: 'Paso {{stepNumber}} de {{stepCount}}',
    adminName: 'Tu nombre',
    remove: 'Quitar {{name}}',
    addAtLeastOne: 'Agrega al menos un nombre para continuar.',
    finish: 'Terminar',
    names: {
      title: 'Te damos la bienvenida',
      hint: 'Son unas pocas preguntas. Podrás cambiar todo más adelante.',
    },
    sector: {
      title: '¿A qué se dedican?',
      hint: 'Te sugeriremos unidades, puestos y tipos de tiempo libre que podrás editar.',
    },
    units: {
      title: '¿Dónde trabaja tu personal?',
      hint: 'Una unidad es una estación, sala o área. Cada turno pertenece a una.',
    },
    positions: {
      title: '¿Qué puestos cubren?',
      hint: 'Cada persona solo puede tomar turnos en los puestos que tiene.',
    },
    ptoTypes: {
      title: '¿Qué tiempo libre ofrecen?',
      hint: 'Cada tipo tiene su propio saldo, en horas o en días.',
    },
    payPeriod: {
      title: '¿Cuál es el período de pago?',
      hint: 'Las hojas de horas se suman y se aprueban por período.',
    },
    swapCredit: {
      title: '¿Para quién cuenta un turno cedido?',
      hint: 'Define en qué hoja de horas y horas extra cuenta un intercambio o reemplazo.',
    },
  },
  sectors: {
    fire: {
      name: 'Bomberos y rescate',
      units: ['Estación 1', 'Estación 2'],
      positions: ['Capitán', 'Maquinista', 'Bombero', 'Paramédico'],
      ptoTypes: ['Vacaciones', 'Enfermedad', 'Compensatorio'],
    },
    police: {
      name: 'Policía',
      units: ['Patrulla', 'Investigaciones', 'Tránsito'],
      positions: ['Teniente', 'Sargento', 'Agente', 'Detective'],
      ptoTypes: ['Vacaciones', 'Enfermedad', 'Compensatorio'],
    },
    ems: {
      name: 'Emergencias médicas',
      units: ['Ambulancia 1', 'Ambulancia 2'],
      positions: [
        'Supervisor de campo',
        'Paramédico',
        'Técnico en emergencias',
      ],
      ptoTypes: ['Vacaciones', 'Enfermedad'],
    },
    dispatch: {
      name: 'Central de despacho',
      units: ['Centro de comunicaciones'],
      positions: ['Supervisor de turno', 'Despachador', 'Operador'],
      ptoTypes: ['Vacaciones', 'Enfermedad', 'Compensatorio'],
    },
    hospital: {
      name: 'Hospital',
      units: ['Urgencias', 'UCI', 'Médico-quirúrgica'],
      positions: ['Jefe de enfermería', 'Enfermero', 'Auxiliar de enfermería'],
      ptoTypes: ['Vacaciones', 'Enfermedad', 'Formación'],
    },
    other: {
      name: 'Otra actividad',
      units: ['Sede principal'],
      positions: ['Jefe de turno', 'Personal'],
      ptoTypes: ['Vacaciones', 'Enfermedad'],
    },
  },
  settings: {
    title: 'Configuración',
    codeHint: 'Los miembros lo escriben para iniciar sesión.',
    structure: 'Estructura',
    general: 'General',
    rules: 'Reglas',
    sections: {
      general: 'Nombre y zona horaria',
      payPeriod: 'Período de pago',
      grace: 'Tolerancia al marcar',
      swapCredit: 'Turnos cedidos',
    },
    links: {
      WorkAreas: {
        title: 'Áreas de trabajo',
        hint: 'Dónde se marca la entrada',
      },
      RankingPolicy: {
        title: 'Orden de candidatos',
        hint: 'Quién va primero en una vacante',
      },
      StaffingRequirements: {
        title: 'Personal mínimo',
        hint: 'Por unidad y puesto',
      },
      PayRules: {
        title: 'Reglas de pago',
        hint: 'Horas extra y períodos de trabajo',
      },
      AccrualPolicies: {
        title: 'Acumulación',
        hint: 'Cómo se gana el tiempo libre',
      },
      NotificationConfig: {
        title: 'Notificaciones',
        hint: 'Qué avisos pueden recibir',
      },
    },
  },
  timeZone: {
    label: 'Zona horaria',
    hint: 'Hora actual en esa zona: {{time}}',
    changeWarning:
      'Los turnos y marcaciones existentes no se mueven, así que se verán a otras horas. Los períodos con hojas de horas aprobadas no cambian.',
    regions: {
      eastern: 'Hora del Este',
      central: 'Hora del Centro',
      mountain: 'Hora de la Montaña',
      arizona: 'Arizona',
      pacific: 'Hora del Pacífico',
      alaska: 'Alaska',
      hawaii: 'Hawái',
    },
  },
  payPeriod: {
    length: 'Duración',
    weeks_one: '{{count}} sem.',
    weeks_other: '{{count}} sem.',
    start: 'Primer día de un período',
    startHint: 'Sirve cualquier período, pasado o futuro.',
    preview:
      'Los períodos son {{first}}, luego {{second}}, y así sucesivamente.',
    changeWarning:
      'Los nuevos períodos empiezan después del último con una hoja de horas aprobada, así que el primero puede ser más corto.',
  },
  grace: {
    label: 'Antes y después del horario del turno',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    hint: 'Una marcación más alejada del inicio o del fin del turno se señala como temprana o tardía. Aun así cuenta completa.',
  },
  swapCredit: {
    publicAgency: 'Somos una agencia pública',
    publicAgencyHint: 'Gobierno estatal o local',
    swapCreditRule: 'En un intercambio, las horas son de',
    coverCreditRule: 'En un reemplazo, las horas son de',
    rules: {
      assignee: 'Quien trabaja el turno',
      first_scheduled: 'Quien lo tenía asignado',
      mixed: 'Depende del tipo',
    },
    publicNotice:
      'Si el cambio es voluntario, una agencia pública puede dejar las horas a quien tenía el turno, sin generar horas extra (29 CFR 553.31).',
    privateNotice:
      'Las horas son de quien trabaja el turno. Solo una agencia pública puede elegir otra opción.',
  },
  units: {
    title: 'Unidades',
    hint: 'Estaciones, salas o áreas. Cada turno pertenece a una.',
    empty: 'Aún no hay unidades',
    add: 'Agregar unidad',
    edit: 'Editar unidad',
    draftLabel: 'Unidad {{number}}',
    ownWorkArea: 'Con área de trabajo propia',
  },
  positions: {
    title: 'Puestos',
    hint: 'Las funciones que requieren los turnos.',
    empty: 'Aún no hay puestos',
    add: 'Agregar puesto',
    edit: 'Editar puesto',
    draftLabel: 'Puesto {{number}}',
  },
  ptoTypes: {
    title: 'Tipos de tiempo libre',
    hint: 'Cada tipo de tiempo libre pagado tiene su propio saldo.',
    empty: 'Aún no hay tipos',
    add: 'Agregar tipo',
    edit: 'Editar tipo',
    draftLabel: 'Tipo {{number}}',
  },
  catalog: {
    name: 'Nombre',
    activeCount: '{{count}} en uso',
    archived: 'En archivo',
    archivedNotice:
      'Está en el archivo. Sigue en los registros existentes, pero no se puede elegir en los nuevos.',
    restore: 'Restaurar',
    archive: {
      action: 'Archivar',
      title: '¿Archivar {{name}}?',
      message:
        'Seguirá en los registros existentes, pero no se podrá elegir en los nuevos. Puedes deshacerlo más adelante.',
    },
    delete: {
      action: 'Eliminar',
      title: '¿Eliminar {{name}}?',
      message:
        'No se puede deshacer. Solo es posible si no aparece en ningún miembro, turno u otro registro.',
    },
  },
  limits: {
    minRestHours: 'Horas mínimas de descanso',
    maxContinuousHours: 'Máximo de horas seguidas',
    none: 'Sin límite',
    hint: 'Quien aprueba ve un aviso si un cambio supera un límite. Nunca lo impide.',
    tooHigh: 'Escribe {{maxHours}} horas como máximo.',
    restSummary: '{{hours}} h de descanso',
    continuousSummary: 'Hasta {{hours}} h seguidas',
  },
  ptoUnits: {
    label: 'Se cuenta en',
    hint: 'No se puede cambiar cuando ya hay saldos, solicitudes o políticas.',
    hours: 'Horas',
    days: 'Días',
    countedIn: { hours: 'Se cuenta en horas', days: 'Se cuenta en días' },
  },
  toasts: {
    setUp: 'Se configuró {{name}}',
    settingsSaved: 'Configuración guardada',
    create: 'Se agregó',
    update: 'Cambios guardados',
    archive: 'Se archivó',
    restore: 'Se restauró',
    delete: 'Se eliminó',
  },
  errors: {
    blank_name: 'Escribe un nombre.',
    text_too_long: 'Usa {{maxLength}} caracteres como máximo.',
    unit_name_taken: 'Otra unidad ya tiene este nombre. Puede estar archivada.',
    position_name_taken:
      'Otro puesto ya tiene este nombre. Puede estar archivado.',
    pto_type_name_taken:
      'Otro tipo ya tiene este nombre. Puede estar archivado.',
    record_in_use:
      '{{name}} está en uso, así que no se puede eliminar. Sí se puede archivar.',
    last_unit: 'Una organización necesita al menos una unidad.',
    pto_unit_fixed:
      '{{name}} está en uso, así que no puede cambiar entre horas y días. Agrega un tipo nuevo.',
    catalog_full: 'Esta lista admite {{maxCount}} elementos como máximo.',
    credit_rule_not_allowed:
      'Solo una agencia pública puede dejar las horas a quien tenía el turno.',
  },
};
