import type { clock as english } from '../en/clock';

export const clock: typeof english = {
  clockIn: 'Marcar entrada',
  clockOut: 'Marcar salida',
  clockOutNow: 'Marcar salida ya',
  clockOutInstead: '¿Ya entraste? Marca tu salida',
  clockedIn: 'En servicio',
  clockedOut: 'Sin marcar',
  stored: { in: 'Entrada marcada: {{time}}', out: 'Salida marcada: {{time}}' },
  storageFailed:
    'Tu marcación no se guardó porque el teléfono no pudo almacenarla. Libera espacio y vuelve a tocar.',
  statusUnavailable:
    'Tus turnos aún no están en este teléfono. Puedes marcar igual: se enviará cuando vuelva la conexión.',
  missingOutNotice:
    '¿Olvidaste marcar la salida? Indica cuándo te fuiste, o márcala ya si apenas terminas.',
  noShiftNotice:
    'Ahora no tienes turno. Puedes marcar entrada y quedará como «Sin turno».',
  oneToFix: '1 por corregir',
  punchKinds: { in: 'Entrada', out: 'Salida' },
  dial: {
    onDuty: 'En servicio',
    stillClockedIn: 'Aún sin salida',
    toGo: 'Faltan {{duration}}',
    pastEnd: 'Terminó hace {{duration}}',
    sinceClockIn: 'desde tu entrada',
    startsIn: 'Tu turno es en {{duration}}',
    started: 'El turno empezó {{elapsed}}',
    endsIn: 'El turno termina en {{duration}}',
    noShift: 'Sin turnos próximos',
    clockedInAt: 'Entrada',
    shiftEnd: 'Fin de turno',
    thisPeriod: 'Período',
  },
  early: {
    title: '¿Marcar antes de hora?',
    message:
      'Tu turno empieza a las {{start}}. Antes de las {{onTimeFrom}}, la entrada queda como anticipada. Tu tiempo cuenta desde ahora.',
    farAheadMessage:
      'Tu turno empieza a las {{start}}. La entrada queda como anticipada si sigues hasta entonces, y como «Sin turno» si sales antes. Tu tiempo cuenta desde ahora.',
    confirm: 'Marcar ya',
    wait: 'Aún no',
  },
  report: {
    open: 'Salí antes',
    title: '¿Cuándo saliste?',
    message:
      'Marcaste entrada el {{time}}. La hora que indiques cuenta desde ya, y un responsable la revisará.',
    confirm: 'Guardar',
  },
  location: {
    explanation:
      'Tu organización necesita tu ubicación para marcar entrada y salida. Solo se lee mientras esta pantalla está abierta.',
    allow: 'Permitir ubicación',
    openSettings: 'Abrir ajustes',
    locating: 'Buscando tu ubicación…',
    unavailable:
      'No se encontró tu ubicación. Revisa que esté activada. Puedes marcar igual, y quizá quede como «Sin ubicación».',
    checkAgain: 'Volver a buscar',
    recorded: 'Tu ubicación se guarda con tu marcación.',
    inside: 'Estás dentro del área de trabajo de {{name}}.',
    outside:
      'Estás a {{distance}} del área de trabajo de {{name}}. Si marcas aquí, se guarda como «Fuera del área».',
  },
  queue: {
    notSent: 'Sin enviar',
    willSync_one: '{{count}} marcación se enviará cuando vuelva la conexión.',
    willSync_other:
      '{{count}} marcaciones se enviarán cuando vuelva la conexión.',
    refused: { in: 'Entrada no aceptada', out: 'Salida no aceptada' },
    refusalToast_one: 'No se aceptó una marcación. Revísala en el Reloj.',
    refusalToast_other:
      'No se aceptaron {{count}} marcaciones. Revísalas en el Reloj.',
    sendAsCorrection: 'Enviar como corrección',
    discardTitle: '¿Descartar esta marcación?',
    discardMessage: 'La marcación del {{time}} no contará en tus horas.',
    discardConfirm: 'Descartar',
    unreadable_one:
      'Una marcación guardada en este teléfono está dañada y no se puede enviar. Revisa tu hoja de horas y pide una corrección si falta.',
    unreadable_other:
      '{{count}} marcaciones guardadas en este teléfono están dañadas y no se pueden enviar. Revisa tu hoja de horas y pide corregir las que falten.',
    dismiss: 'Entendido',
  },
  exceptions: {
    'no shift': 'Sin turno',
    'missing out': 'Falta salida',
    'outside area': 'Fuera del área',
    'no location': 'Sin ubicación',
    reported: 'Declarada',
  },
  timingExceptions: {
    early: { in: 'Entrada anticipada', out: 'Salida anticipada' },
    late: { in: 'Entrada tardía', out: 'Salida tardía' },
  },
  timecard: {
    title: 'Hoja de horas',
    worked: 'Trabajado',
    timeOff: 'Tiempo libre',
    exceptions: 'Incidencias',
    chart: 'Gráfico de horas por día',
    in: 'Entrada',
    out: 'Salida',
    hours: 'Horas',
    dayTotal: '{{duration}} en total',
    paidTimeOff: '{{duration}} de tiempo libre pagado',
    clockMismatch: 'Reloj desfasado',
    inReview: 'En revisión',
    corrected: 'Corregido',
    replaced: 'Sustituida',
    replacedPunch: {
      in: 'Entrada sustituida: {{time}}',
      out: 'Salida sustituida: {{time}}',
    },
    corrections: 'Correcciones',
    addPunchForDate: 'Agregar horas del {{date}}',
    addPunch: 'Agregar horas',
    emptyTitle: 'Sin horas en este período',
    emptyMessage:
      'Aquí aparecen, día a día, las marcaciones y el tiempo libre pagado.',
  },
  details: {
    waiting: 'Guardada en este teléfono, aún sin enviar',
    received: 'Recibida el {{time}}',
    corrected: 'Corregida el {{time}}',
    distance: 'A {{distance}} del centro del área de trabajo',
    clockMismatch: 'El reloj del teléfono tenía más de 5 minutos de desfase',
  },
  fields: {
    in: { date: 'Fecha de entrada', time: 'Hora de entrada' },
    out: { date: 'Fecha de salida', time: 'Hora de salida' },
    breakStart: {
      date: 'Fecha de inicio de la pausa',
      time: 'Hora de inicio de la pausa',
    },
    breakEnd: {
      date: 'Fecha de fin de la pausa',
      time: 'Hora de fin de la pausa',
    },
    notAfterIn: 'Elige una fecha y hora posteriores a la entrada.',
    unchanged: 'Es lo que ya muestra la hoja de horas. Cambia alguna hora.',
    worked: 'Eso suma {{duration}} de trabajo.',
    deducted: 'Eso resta {{duration}} a las horas trabajadas.',
  },
  correction: {
    requestTitle: 'Pedir corrección',
    makeTitle: 'Corregir horas',
    storedPair: 'Ahora figura: {{date}}, {{times}}.',
    storedIn: 'Ahora figura: entrada el {{time}}, sin salida.',
    modes: {
      addPair: 'Agregar entrada y salida',
      addIn: 'Agregar entrada, aún en servicio',
      addOut: 'Agregar la salida',
      addBreak: 'Agregar una pausa',
      changePair: 'Cambiar las horas',
      changeIn: 'Cambiar la entrada',
      void: 'Quitar de la hoja de horas',
    },
    voidConsequence:
      'Este tiempo dejará de contar. El original queda registrado como sustituido.',
    reason: 'Motivo',
    requestHint: 'Lo verá tu responsable.',
    directHint:
      'Se avisa al miembro, que podrá verlo. También queda en el registro de auditoría.',
    send: 'Enviar solicitud',
    apply: 'Aplicar corrección',
    changeTime: 'Cambiar',
    titles: {
      add: 'Horas faltantes',
      change: 'Cambio de hora',
      void: 'Anulación',
      reported_out: 'Salida declarada',
      break: 'Pausa faltante',
    },
    spans: {
      before: 'Antes',
      add: 'Agregar',
      change: 'Después',
      void: 'Quitar',
      reported_out: 'Declarado',
      break: 'Pausa',
    },
    inOnly: 'Entrada: {{time}}',
    outOnly: 'Salida: {{time}}',
    madeBy: 'Hecha por {{name}}',
    approvedBy: 'Aprobada por {{name}}',
    deniedBy: 'Denegada por {{name}}',
    denyConsequence: 'La hoja de horas queda como está, y se avisa a {{name}}.',
    cancelConsequence: 'Tu hoja de horas queda como está.',
    done: {
      request: 'Corrección solicitada',
      apply: 'Hoja de horas corregida',
      approve: 'Corrección aprobada',
      deny: 'Corrección denegada',
      cancel: 'Corrección cancelada',
    },
  },
  onDuty: {
    title: 'En servicio ahora',
    statuses: {
      missing_out: 'Falta salida',
      absent: 'Ausentes',
      late: 'Con retraso',
      due: 'Por llegar',
      clocked_out: 'En pausa o ya salieron',
      clocked_in: 'En servicio',
      scheduled: 'En servicio, sin marcar',
    },
    working: 'En servicio',
    manageShift: 'Gestionar turno',
    lateOrAbsent: 'Sin llegar',
    allUnits: 'Todas',
    inSince: 'Entró el {{time}}',
    outSince: 'Salió el {{time}}',
    noPunch: 'Sin marcar: {{times}}',
    emptyTitle: 'No hay nadie en servicio',
    emptyMessage:
      'Las personas aparecen aquí cuando empieza su turno o marcan entrada.',
  },
  workAreas: {
    title: 'Áreas de trabajo',
    formTitle: 'Área de trabajo',
    require: 'Exigir ubicación al marcar',
    requireHint: 'Solo se lee con el Reloj abierto.',
    defaultArea: 'Área predeterminada',
    notSet: 'Sin área',
    usesDefault: 'Usa el área predeterminada',
    effect:
      'Una marcación fuera de su área nunca se rechaza. Se guarda y se señala a los responsables.',
    noEffect: 'Las áreas de trabajo se aplican cuando se exige la ubicación.',
    center: '¿Dónde está su centro?',
    useCurrent: 'Usar mi ubicación',
    accuracy: 'Ubicación encontrada, con un margen de {{distance}}.',
    denied:
      'Turnout no tiene permiso para leer tu ubicación. Permítelo en los ajustes o escribe las coordenadas.',
    unavailable:
      'No se encontró tu ubicación. Inténtalo al aire libre o escribe las coordenadas.',
    fields: { lat: 'Latitud', lng: 'Longitud', radiusM: 'Radio en metros' },
    radiusHint:
      '150 m (unos 500 pies) cubren un edificio y su estacionamiento, con margen para la señal débil en interiores.',
    outOfRange: 'Escribe un número entre {{min}} y {{max}}.',
    saved: 'Área de trabajo guardada',
    removed: 'Área de trabajo eliminada',
    remove: 'Quitar área de trabajo',
    removeTitle: '¿Quitar esta área de trabajo?',
    removeUnitMessage: '{{name}} usará el área predeterminada, si la hay.',
    removeDefaultMessage:
      'Ya no se comprobarán las marcaciones de las unidades sin área propia.',
  },
  errors: {
    already_clocked_in: 'Ya habías marcado entrada, quizá en otro dispositivo.',
    not_clocked_in: 'A esa hora no tenías una entrada marcada.',
    punch_out_of_order:
      'Tu hoja de horas ya tenía una marcación posterior, quizá de otro dispositivo.',
    punch_in_future:
      'La fecha de este teléfono iba más de un día adelantada. Revisa sus ajustes de fecha y hora.',
    punches_not_alternating:
      'Las entradas y salidas deben alternarse, y esto se cruza con una o la omite. Revisa la hoja de horas.',
    punch_changed: 'Estas marcaciones ya cambiaron. Revisa la hoja de horas.',
    correction_in_future: 'Elige una hora que ya haya pasado.',
    correction_not_pending: 'Esta corrección ya está cerrada.',
    reported_out_needs_time:
      'Una salida declarada solo se puede aprobar o cambiar.',
  },
};
