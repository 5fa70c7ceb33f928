notification:
  exports_outdated:
    title: La nómina necesita una revisión
    body:
      one: '{{.Count}} período exportado ya no coincide con sus hojas de horas.'
      other: '{{.Count}} períodos exportados ya no coinciden con sus hojas de horas.'
