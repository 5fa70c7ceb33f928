import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  row: 'Fila {{rowNumber}}',
  formats: { xlsx: 'Excel', csv: 'CSV' },
  members: {
    name: 'Miembros',
    importHint: 'Personas y sus saldos iniciales',
    columnsHint:
      'Una persona por fila, con nombre y correo. El número de empleado, las unidades, los puestos y los saldos son opcionales.',
    repeatHint:
      'Quienes ya están aquí se actualizan. Las celdas vacías no borran nada.',
    reviewTitle: 'Revisar miembros',
    submit_one: 'Importar {{amount}} miembro',
    submit_other: 'Importar {{amount}} miembros',
    resultTitle: 'Miembros importados',
    exportHint: 'Miembros activos, sus datos y saldos',
    xlsxHint: 'Conserva los ceros iniciales',
    exportNote:
      'Puedes editar este archivo y volver a importarlo. Tiene datos de contacto y saldos, así que compártelo con cuidado.',
    export: 'Exportar miembros',
    templateFileName: 'plantilla-miembros',
    exportFileName: 'miembros-{{today}}',
  },
  shifts: {
    name: 'Turnos',
    importHint: 'Asignados y vacantes',
    columnsHint:
      'Un turno por fila: fecha, inicio, fin, unidad, puesto y un nombre, correo o número de empleado. Sin persona, el turno queda vacante.',
    repeatHint:
      'Los turnos que ya están aquí nunca se duplican, se mueven ni se quitan.',
    reviewTitle: 'Revisar turnos',
    submit_one: 'Importar {{amount}} turno',
    submit_other: 'Importar {{amount}} turnos',
    resultTitle: 'Turnos importados',
    exportHint: 'El horario de hasta un año',
    xlsxHint: 'Listo para imprimir',
    exportNote:
      'El archivo tiene los turnos publicados y vacantes, sin borradores, con las mismas columnas que una importación.',
    export: 'Exportar turnos',
    templateFileName: 'plantilla-turnos',
    exportFileName: 'horario-{{startDate}}-{{endDate}}',
  },
  start: {
    title: 'Importar',
    ownFile: 'Usa el archivo que tienes',
    previewHint: 'Verás una vista previa antes de guardar nada.',
    limits: 'Excel (.xlsx) o CSV, de hasta 10 MB y 50\u00A0000 filas.',
    template: 'O empieza con una plantilla',
    templateHint: 'Envíatela y reemplaza las filas de ejemplo.',
    chooseFile: 'Elegir un archivo',
    unreadable:
      'No se pudo abrir el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
  },
  review: {
    addCount: 'Agregar',
    updateCount: 'Actualizar',
    skipCount: 'Sin cambios',
    sheet: 'Hoja',
    sheetHint: 'Se importa una hoja a la vez.',
    unchanged: 'No hay nada nuevo que importar en este archivo.',
    keptBalances_one:
      '{{count}} saldo difiere del archivo y se queda como está, porque ya está en uso. Ajústalo en Saldos.',
    keptBalances_other:
      '{{count}} saldos difieren del archivo y se quedan como están, porque ya están en uso. Ajústalos en Saldos.',
    guessedEncoding:
      'Este archivo usa un formato de texto antiguo, así que revisa abajo letras como ñ y é. Si alguna está mal, guárdalo como .xlsx o CSV UTF-8.',
    showMore: 'Mostrar más',
    refused: 'No se puede importar este archivo',
    chooseAnother: 'Elegir otro archivo',
    chooseCorrected: 'Elegir el archivo corregido',
  },
  dateOrder: {
    title: '¿Qué fecha es {{value}}?',
    hint: 'Tu respuesta se aplica a todas las fechas del archivo.',
    month_first: 'Primero el mes',
    day_first: 'Primero el día',
    required: 'Elige la fecha correcta para continuar.',
  },
  sendInvitations: {
    title: 'Enviar invitaciones',
    onHint:
      'Cada miembro nuevo recibe un correo con el código de tu organización.',
    offHint: 'Desactivado: tú les das el código de la organización.',
  },
  saveAsDrafts: {
    title: 'Guardar como borradores',
    onHint:
      'Solo los administradores ven los turnos nuevos hasta que los publiques.',
    offHint:
      'Desactivado: los turnos se publican ahora y se avisa a cada persona.',
  },
  problems: {
    summary_one:
      '{{amount}} problema por resolver. Corrige el archivo o cambia abajo cómo se lee una columna.',
    summary_other:
      '{{amount}} problemas por resolver. Corrige el archivo o cambia abajo cómo se lee una columna.',
    truncated: 'Solo se muestran {{amount}} problemas a la vez.',
    positionNotHeld:
      '{{memberName}} no tiene el puesto de {{value}}. Agrégalo primero a su perfil.',
  },
  names: {
    title: 'Se crearán',
    newUnitNames: 'Unidades',
    newPositionNames: 'Puestos',
    newPtoTypeNames: 'Tipos de tiempo libre',
    more: '{{amount}} más',
  },
  samples: {
    title: 'Filas de muestra',
    add: 'Agregar',
    update: 'Actualizar',
    skip: 'Sin cambios',
    openShift: 'Turno vacante',
    changes: 'Cambia: {{fields}}',
    publishesDraft: 'Publica el borrador que coincide',
    employeeNumber: 'N.º {{employeeNumber}}',
    hired: 'Desde el {{date}}',
  },
  columns: {
    title: 'Columnas',
    hint: 'Toca para cambiar',
    ignored_one: 'La columna {{names}} no se importa.',
    ignored_other: 'Estas columnas no se importan: {{names}}.',
    untitled: 'Columna {{letters}}',
    empty: 'Sin valores',
    balance: 'Saldo de {{name}}',
    newBalance: 'Saldo de un tipo nuevo de tiempo libre',
    sheetTitle: 'Leer «{{name}}» como',
  },
  fields: {
    ignored: 'No se importa',
    name: 'Nombre completo',
    first_name: 'Nombre',
    last_name: 'Apellidos',
    email: 'Correo',
    employee_number: 'Número de empleado',
    role: 'Rol',
    units: 'Unidades',
    positions: 'Puestos',
    hire_date: 'Fecha de contratación',
    phone: 'Teléfono',
    balance: 'Saldos',
    date: 'Fecha',
    start: 'Hora de inicio',
    end: 'Hora de fin',
    end_date: 'Fecha de fin',
    unit: 'Unidad',
    position: 'Puesto',
    employee: 'Persona',
    notes: 'Notas',
  },
  result: {
    addCount: 'Agregados',
    updateCount: 'Actualizados',
    skipCount: 'Sin cambios',
    invited:
      'Las invitaciones con el código de organización {{code}} van en camino.',
    enrolled:
      'Inician sesión con su correo y el código de organización {{code}}.',
    drafted:
      'Los turnos nuevos son borradores. Los miembros los verán cuando los publiques.',
    published: 'Los turnos ya están en el horario.',
    next: 'Siguiente paso',
  },
  steps: {
    rotations: {
      title: 'Crear una rotación',
      hint: 'Programa todo un año con un patrón',
    },
    importShifts: { title: 'Importar turnos', hint: 'De otro archivo u hoja' },
    members: {
      title: 'Ver miembros',
      hint: 'Revisa roles, unidades y puestos',
    },
    drafts: {
      title: 'Revisar borradores',
      hint: 'Publícalos cuando estén listos',
    },
    schedule: {
      title: 'Ver el horario',
      hint: 'Desde el primer turno importado',
    },
  },
  export: {
    title: 'Exportar',
    dates: 'Fechas',
    format: 'Tipo de archivo',
    csvHint: 'Texto simple para otros programas',
  },
  errors: {
    file_has_no_rows:
      'Este archivo no tiene filas que importar. Agrega al menos una debajo de los títulos de las columnas.',
    file_is_xls:
      'Es un archivo .xls antiguo o tiene contraseña. En Excel, elige Guardar como y luego Libro de Excel (.xlsx), sin contraseña.',
    file_not_table:
      'No se encontró una tabla con columnas en este archivo. Guárdalo como libro de Excel (.xlsx) o como CSV UTF-8.',
    too_many_rows:
      'Un archivo puede tener hasta 50\u00A0000 filas. Divídelo en archivos más pequeños.',
    table_too_large:
      'Este archivo tiene demasiados datos. Copia en un archivo nuevo solo las filas y columnas que quieres importar.',
    unclosed_quote:
      'Unas comillas de la línea {{lineNumber}} no se cierran al final de su celda. Corrígelas o guarda el archivo como .xlsx.',
    import_has_problems:
      'Algo cambió después de la vista previa y no se importó nada. Revisa los problemas de la lista.',
    export_too_large:
      'Estas fechas tienen más de 50\u00A0000 turnos. Elige menos fechas o una sola unidad.',
    missing_column:
      'Ninguna columna se lee como «{{fieldName}}». Elige una abajo o agrégala al archivo.',
    employee_column_unknown:
      'Ninguna columna se lee como «Persona». Elige una abajo. Si todos los turnos son vacantes, toca cada columna sin usar y confirma «No se importa».',
    missing_value: 'Falta «{{fieldName}}». Complétalo en todas las filas.',
    extra_cells:
      'Esta fila tiene más celdas que títulos de columna. Busca una coma de más.',
    date_order_required: 'Elige si va primero el mes o el día.',
    unreadable_date:
      '«{{value}}» no es una fecha, o el día y el mes van en otro orden que en las demás filas. Escríbela como 2027-07-14.',
    unreadable_time:
      '«{{value}}» no es una hora clara. Escríbela como 07:00, 0700 o 7:00 AM.',
    unreadable_number:
      '«{{value}}» no es una cantidad válida. Escríbela como 120.5 o deja la celda vacía.',
    ambiguous_number:
      '«{{value}}» puede indicar decimales o miles. Escríbelo como 1250 o 1.25.',
    negative_opening_balance: 'Un saldo inicial no puede ser menor que cero.',
    balance_unit_mismatch:
      'Esta columna y {{ptoTypeName}} no usan la misma medida (horas o días). Convierte las cantidades y el título, o no importes la columna.',
    unknown_role:
      '«{{value}}» no es un rol. Usa personal, supervisor o administrador, o lee esta columna como Puestos.',
    email_required:
      'Esta fila no coincide con ningún miembro, y un miembro nuevo necesita un correo.',
    duplicate_member:
      'Esta persona también está en la fila {{otherRowNumber}}. Deja solo una de las dos filas.',
    unknown_member:
      '«{{value}}» no es miembro. Revisa cómo está escrito o importa primero a tus miembros.',
    ambiguous_member:
      '«{{value}}» coincide con {{matchCount}} miembros. Usa un correo o un número de empleado.',
    member_mismatch:
      'Esta celda dice «{{value}}», pero el correo o el número de empleado de la fila es de {{memberName}}.',
    rows_overlap:
      '{{memberName}} tiene un turno a la misma hora en la fila {{otherRowNumber}}.',
  },
};
