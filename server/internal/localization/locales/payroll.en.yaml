notification:
  exports_outdated:
    title: Payroll needs a revision
    body:
      one: '{{.Count}} exported pay period no longer matches its timecards.'
      other: '{{.Count}} exported pay periods no longer match their timecards.'
