notification:
  message_sent:
    title: 'Mensaje de {{.MemberName}}'
    body: '{{.Title}}'
