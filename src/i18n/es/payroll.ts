import type { payroll as english } from '../en/payroll';

export const payroll: typeof english = {
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  hoursTitle: 'Horas para la nómina',
  categories: {
    regular: 'Regulares',
    overtime: 'Horas extra',
    comp_time: 'Horas extra guardadas',
    time_off: 'Tiempo libre',
  },
  sources: {
    punches: 'Marcaciones',
    schedule: 'Horario',
    swap: 'Turno intercambiado',
  },
  kinds: {
    weekly: 'Semana de 40 horas',
    fire: 'Bomberos, 7(k)',
    law_enforcement: 'Policía, 7(k)',
    hospital: 'Hospital, 8 y 80',
    exempt: 'Exento',
  },
  kindHints: {
    weekly: 'La mayoría del personal, incluidos los despachadores civiles.',
    fire: 'Bomberos de una agencia pública. No aplica a despachadores civiles.',
    law_enforcement:
      'Agentes juramentados y penitenciarios de una agencia pública. No aplica a despachadores civiles.',
    hospital: 'Personal de hospitales y residencias que lo haya acordado.',
    exempt: 'Personal asalariado que no genera horas extra.',
  },
  threshold: {
    none: 'Sin horas extra',
    period: 'Horas extra tras {{hours}} horas en {{days}} días',
    daily:
      'Horas extra tras {{dailyHours}} horas en un día o {{hours}} horas en {{days}} días',
  },
  progress: {
    week: 'Semana del {{dates}}',
    workPeriod: 'Período laboral {{dates}}',
    counted: '{{counted}} de {{threshold}}',
    overtime: '{{duration}} extra',
    remaining: '{{duration}} bajo el umbral',
    upcoming: '{{duration}} aún en el horario',
  },
  detail: {
    title: 'Cómo se calculó',
    workPeriods: 'Horas en orden',
    methods: {
      weekly:
        'Cada semana cuenta por separado. Sus horas se suman en el orden en que se trabajaron, y las que pasan del umbral son extra (29 CFR 778.103).',
      fire: 'Cada período laboral cuenta por separado. Sus horas se suman en el orden en que se trabajaron, y las que pasan del umbral para bomberos son extra (29 CFR 553.230).',
      law_enforcement:
        'Cada período laboral cuenta por separado. Sus horas se suman en el orden en que se trabajaron, y las que pasan del umbral para la policía son extra (29 CFR 553.230).',
      hospital:
        'Las horas que pasan del umbral diario son extra. Las demás se suman en orden, y las que pasan del umbral del período laboral también son extra. El día empieza a la misma hora que el período laboral (29 CFR 778.601).',
      exempt: 'Con esta regla todas las horas son regulares.',
    },
    swapRule:
      'Las horas programadas de un turno intercambiado quedan con quien lo tenía primero. A quien lo reemplaza solo se le acredita el tiempo fuera del turno (29 CFR 553.31).',
    carried: 'Horas regulares con la regla anterior',
    countedTimeOff: 'Tiempo libre pagado, que cuenta primero',
    runningTotal: 'Total {{duration}}',
    otherPeriod: 'Otro período de pago',
    empty: 'Todavía no cuenta ninguna hora trabajada en este período de pago.',
    lines: 'Por día',
    footnote:
      'El total solo cuenta las horas regulares. Los segundos de cada marcación se descartan. Las horas se informan en el día de su entrada o del inicio de su turno.',
  },
  swaps: {
    title: 'Intercambios',
    credited: 'Acreditado a {{name}}',
    assignee: 'Turno de {{duration}} tomado por {{name}}',
  },
  compTime: {
    title: 'Tiempo compensatorio',
    notElected: 'Las horas extra se pagan, no se guardan',
    noOvertime: 'Elegido, sin horas extra que guardar por ahora',
    banked: '{{banked}} extra suman {{earned}} al saldo',
    capped: 'El resto se paga, por el tope de {{hours}} horas',
    explanation:
      'Cada hora extra que guardes se convierte en 1.5 horas de tiempo libre cuando se aprueba tu hoja de horas. Tu saldo admite hasta {{hours}} horas. El resto se paga.',
    question: '¿Cuánto quieres guardar?',
    periodOvertime: 'Tus horas extra en este período de pago: {{duration}}.',
    choices: {
      none: 'Nada',
      part: 'Parte',
      all: 'Todo',
    },
    limit: 'Guardar hasta',
    reapproval: 'Un cambio devuelve tu hoja de horas para su aprobación.',
    saved: 'Elección guardada',
  },
  statuses: {
    in_progress: 'En curso',
    empty: 'Sin horas',
    pending: 'Pendiente',
    changed: 'Modificada',
    approved: 'Aprobada',
  },
  issues: {
    unmatched_in: 'Sin salida: {{dates}}',
    reported_out: 'Salida informada por revisar: {{dates}}',
    pending_correction: 'Corrección por decidir: {{dates}}',
    worked_time_off: 'Se pagan marcaciones y tiempo libre a la vez: {{dates}}',
    inactive_time_off:
      'Tiempo libre pagado de un miembro desactivado: {{dates}}',
    no_punches: 'Turno sin marcaciones: {{dates}}',
    exception: 'Marcación con excepción: {{dates}}',
  },
  approval: {
    title: 'Aprobación',
    approved: 'Aprobada por {{name}} el {{date}}',
    changed:
      'Debe aprobarse de nuevo. El {{date}} {{name}} aprobó {{regular}} regulares, {{overtime}} extra y {{timeOff}} de tiempo libre.',
    exported: 'Exportada a la nómina',
    done: 'Hoja de horas de {{name}} aprobada',
  },
  outdatedPeriod: {
    unapproved_one:
      'El período {{dates}} ya se exportó, pero {{count}} hoja de horas cambió después o nunca se aprobó. Puede haber pagos pendientes.',
    unapproved_other:
      'El período {{dates}} ya se exportó, pero {{count}} hojas de horas cambiaron después o nunca se aprobaron. Puede haber pagos pendientes.',
    unexported: 'El período {{dates}} tiene cambios aprobados sin exportar.',
    open: 'Abrir {{dates}}',
  },
  team: {
    title: 'Hojas de horas',
    attention: 'Por revisar',
    clean: 'En orden',
    approved: 'Aprobadas',
    inProgress:
      'Horas hasta ahora. Podrás aprobarlas cuando termine el período de pago.',
    approveClean_one: 'Aprobar {{count}} hoja en orden',
    approveClean_other: 'Aprobar {{count}} hojas en orden',
    approveCleanTitle_one: '¿Aprobar {{count}} hoja de horas?',
    approveCleanTitle_other: '¿Aprobar {{count}} hojas de horas?',
    approveCleanMessage:
      'Se aprueban todas las hojas sin excepciones ni turnos sin marcar, y se abona el tiempo compensatorio elegido. Si una hoja cambia después, volverá a ti.',
    approvedCount_one: '{{count}} hoja de horas aprobada',
    approvedCount_other: '{{count}} hojas de horas aprobadas',
    emptyTitle: 'No hay hojas de horas',
    emptyMessage:
      'Pide a un administrador que te agregue a las unidades que supervisas.',
  },
  rules: {
    title: 'Reglas de pago',
    one: 'Regla',
    new: 'Nueva regla de pago',
    edit: 'Editar regla de pago',
    defaultName: 'Regla predeterminada',
    onlyDefault:
      'Todos tienen la regla predeterminada. Agrega una regla para bomberos, agentes, personal de hospital o miembros exentos.',
    defaultHint:
      'Los miembros nuevos tienen la regla predeterminada hasta que les asignes otra.',
    weekStart: 'La semana empieza el {{weekday}}, {{time}}',
    periodStart: 'Se repite desde el {{date}}, {{time}}',
    sources: {
      punches: 'Horas según las marcaciones',
      schedule: 'Horas según el horario, más el tiempo fuera de él',
    },
    countsTimeOff: 'El tiempo libre cuenta para las horas extra',
    compTimeCap: 'Tiempo compensatorio hasta {{hours}} horas',
    members: 'Miembros',
    from: 'Desde el {{date}}',
    until: 'Hasta el {{date}}',
    noMembers: 'Nadie tiene esta regla',
    noMembersHint: 'Asígnala a personas, a unidades o a todos desde una fecha.',
    saved: 'Regla de pago guardada',
    archive: 'Archivar',
    archived: 'Archivada',
    archivedToast: 'Regla de pago archivada',
    archiveTitle: '¿Archivar {{name}}?',
    archiveMessage:
      'Ya no se podrá asignar. Las hojas de horas pasadas la conservan.',
    restore: 'Restaurar',
    restoreTitle: '¿Restaurar {{name}}?',
    restoreMessage: 'Se podrá editar y asignar de nuevo.',
  },
  form: {
    editNotice:
      'Los cambios también se aplican a períodos pasados, y las hojas de horas que alteren deberán aprobarse de nuevo. Para cambiar desde una fecha, crea otra regla y asígnala.',
    namePlaceholder: 'Equipos de bomberos',
    kind: 'Regla de horas extra',
    publicAgencyOnly:
      'La ley solo permite la regla 7(k) en una agencia pública, y tu organización no está configurada como tal.',
    length: 'Período laboral',
    contractHours: 'Umbral del contrato en horas',
    contractHoursHint:
      'Solo si tu contrato paga horas extra antes de las {{hours}} horas legales.',
    countsTimeOff: 'Contar el tiempo libre pagado',
    countsTimeOffHint: 'Solo si tu contrato lo cuenta para las horas extra.',
    startDate: 'Primer día de un período laboral',
    startDateHint:
      'Se repite cada {{days}} días, sea cual sea el período de pago.',
    startTime: 'Empieza a las',
    startTimeHint:
      'Elige la hora del cambio de turno, para que ningún turno se parta en dos.',
    source: 'Las horas salen de',
    sourceHints: {
      punches: 'El tiempo entre la entrada y la salida.',
      schedule:
        'Los turnos publicados, para equipos que no marcan. Se suma el tiempo marcado o corregido fuera del turno.',
    },
    compTime: 'Permitir tiempo compensatorio',
    compTimeHint: 'Los miembros pueden guardar cada hora extra como 1.5 horas.',
    bank: 'Se guarda como',
    publicSafety: 'Trabajo de seguridad pública',
    publicSafetyHint:
      'Incluye la respuesta a emergencias. Permite un tope mayor.',
    cap: 'Tope en horas',
    capHint:
      'Se aplica el tope legal de {{maxHours}} horas si no fijas uno menor.',
    capError: 'Escribe un número entero de 1 a {{maxHours}}.',
  },
  assignment: {
    title: 'Asignar miembros',
    submit: 'Asignar regla',
    audience: '¿A quién se le paga con esta regla?',
    audienceHint: 'Quienes se unan después tendrán la regla predeterminada.',
    startDate: 'Desde',
    startDateHint:
      'Reemplaza sus otras reglas a partir de este día. Conviene el primer día de un período laboral.',
    pastNotice:
      'Esto alcanza un período de pago pasado. Las hojas de horas que altere deberán aprobarse de nuevo.',
    done: 'Regla de pago asignada',
  },
  exports: {
    title: 'Archivo de nómina',
    original: 'Original',
    revision: 'Revisión {{revision}}',
    changeCount_one: '{{count}} miembro con cambios',
    changeCount_other: '{{count}} miembros con cambios',
    create: 'Crear archivo',
    createRevision: 'Exportar los cambios',
    upToDate:
      'Ya se exportaron todas las horas aprobadas de este período de pago.',
    omittedNames: 'Quedan fuera por falta de aprobación: {{names}}.',
    openMembers: 'Abrir Miembros',
    unnumberedNames:
      'Sin número de empleado: {{names}}. Agrégalo en Miembros antes de exportar.',
    moreNames: '{{names}} y {{moreCount}} más',
    review: 'Revisar',
    confirmTitle: '¿Exportar {{dates}}?',
    confirmMessage:
      'El archivo se conserva y nunca cambia. Lo que se apruebe o corrija después irá en una revisión solo con las diferencias.',
    confirmOmitted_one:
      '{{count}} hoja de horas no está aprobada y quedará fuera.',
    confirmOmitted_other:
      '{{count}} hojas de horas no están aprobadas y quedarán fuera.',
    confirm: 'Exportar',
    created: 'Archivo creado',
    past: 'Archivos anteriores',
    emptyTitle: 'Aún no hay archivos',
    emptyMessage: 'Aprueba las hojas de horas de un período y expórtalas aquí.',
    omittedCount_one: '{{count}} miembro quedó fuera',
    omittedCount_other: '{{count}} miembros quedaron fuera',
    omitted: 'Quedaron fuera',
    omittedHint:
      'Sus hojas de horas no estaban aprobadas. Cuando lo estén, la siguiente revisión incluirá sus horas.',
    completeTitle: 'Nadie quedó fuera',
    completeMessage: 'Todas las hojas con horas estaban aprobadas.',
    formatHint:
      'Importa el archivo CSV en tu sistema de nómina. Para leerlo en Excel, comparte el archivo de Excel, que conserva los ceros iniciales de los números de empleado.',
    revisionHint:
      'Una revisión solo trae las diferencias. Impórtala además de los archivos anteriores. Las horas negativas descuentan horas ya exportadas.',
    shareCsv: 'Compartir CSV',
    shareXlsx: 'Compartir Excel',
  },
  codes: {
    title: 'Códigos de pago',
    hint: 'Usa los códigos que espera tu sistema de nómina. Los archivos anteriores conservan los códigos con que se crearon.',
    saved: 'Códigos de pago guardados',
  },
  errors: {
    pay_rule_name_taken: 'Otra regla de pago ya tiene este nombre.',
    pay_rule_in_use: 'Aún hay miembros con esta regla. Asígnales otra primero.',
    too_many_pay_rules: 'No caben más reglas de pago. Reutiliza una existente.',
    threshold_too_high: 'El umbral del contrato no puede superar el legal.',
    comp_time_cap_too_high:
      'La ley limita este saldo compensatorio a {{maxHours}} horas.',
    comp_time_not_allowed:
      'El tiempo compensatorio requiere una agencia pública y una regla de pago que lo permita.',
    timecard_exported:
      'Esta hoja de horas ya pasó a la nómina, así que la elección no puede cambiar.',
    timecard_changed:
      'Estas horas acaban de cambiar. Revísalas y aprueba de nuevo.',
    timecard_unmatched_in: 'Agrega la salida que falta antes de aprobar.',
    timecard_reported_out: 'Revisa la salida informada antes de aprobar.',
    timecard_pending_correction: 'Decide la corrección antes de aprobar.',
    period_not_ended: 'Este período de pago aún no termina.',
    nothing_to_export:
      'No hay nuevas horas aprobadas que exportar en este período de pago.',
    pay_code_duplicate:
      '{{payCode}} se usa dos veces. Las horas extra y las guardadas necesitan cada una su propio código.',
  },
};
