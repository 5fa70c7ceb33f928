<!doctype html>
<html lang="{{.language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{.subject}}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f9fafb; color: #111827; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; table-layout: fixed">
      <tr>
        <td style="padding: 18px 24px; border-radius: 16px 16px 0 0; background: #2563eb; color: #ffffff; font-size: 20px; font-weight: 700">Turnout</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #e5e7eb; border-top: 0; border-radius: 0 0 16px 16px; background: #ffffff; overflow-wrap: break-word">
          <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 30px">{{.heading}}</h1>
          <p style="margin: 0; font-size: 16px; line-height: 24px">{{.introduction}}</p>
          <p style="margin: 20px 0; padding: 16px 8px; border-radius: 12px; background: #dbeafe; color: #1e40af; font-size: 24px; font-weight: 700; letter-spacing: 2px; text-align: center">{{.code}}</p>
          <p style="margin: 0; color: #6b7280; font-size: 14px; line-height: 20px">{{.footnote}}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
