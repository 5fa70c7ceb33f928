notification:
  message_sent:
    title: 'Message from {{.MemberName}}'
    body: '{{.Title}}'
