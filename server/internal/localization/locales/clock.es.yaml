notification:
  correction_requested:
    title: Corrección de horas por revisar
    body: '{{.MemberName}} pidió corregir el {{.StartDate}}.'
  punch_reported:
    title: Salida por revisar
    body: '{{.MemberName}} declaró su hora de salida del {{.StartDate}}.'
  correction_approved:
    title: Corrección aprobada
    body: 'Tu hoja de horas del {{.StartDate}} ya está al día.'
  correction_denied:
    title: Corrección denegada
    body: 'Tu hoja de horas del {{.StartDate}} queda como estaba.'
  correction_applied:
    title: Se corrigió tu hoja de horas
    body: 'Mira qué cambió el {{.StartDate}}.'
