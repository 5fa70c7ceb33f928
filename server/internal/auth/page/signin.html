<!doctype html>
{{- $title := .GetText "createTitle"}}
{{- if .OrganizationCode}}{{$title = .GetText "signInTitle"}}{{end}}
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{$title}} · Turnout</title>
    <style nonce="{{.Nonce}}">{{template "signin.css" .}}</style>
  </head>
  <body>
    <main>
      <header>
        <svg width="64" height="64" viewBox="0 0 96 96" aria-hidden="true">
          <rect width="96" height="96" rx="26" fill="#2563eb" />
          <g fill="none" stroke="#ffffff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
            <path d="M48 22l21 8v18c0 13-11 21-21 26c-10-5-21-13-21-26V30z" />
            <path d="M48 37v12l8 5" />
          </g>
        </svg>
        <p>{{or .OrganizationName "Turnout"}}</p>
      </header>

      {{if .ErrorCode}}
      <section class="card">
        <h1>{{.GetText "failureTitle"}}</h1>
        <p class="error">{{.GetText (print "errors." .ErrorCode)}}</p>
      </section>
      {{else}}
      <form id="address-step" class="card" novalidate>
        <h1>{{$title}}</h1>
        {{if .OrganizationCode}}
        <p>{{.GetText "signInIntroduction"}}</p>
        <input id="organization-code" type="hidden" value="{{.OrganizationCode}}" />
        {{else}}
        <p>{{.GetText "createIntroduction"}}</p>
        <div class="field">
          <label for="organization-code">{{.GetText "organizationCodeLabel"}}</label>
          <input id="organization-code" maxlength="32" autocapitalize="characters" autocomplete="off" spellcheck="false"
            aria-describedby="organization-code-hint" />
          <small id="organization-code-hint">{{.GetText "organizationCodeHint"}}</small>
        </div>
        {{end}}
        <div class="field">
          <label for="email">{{.GetText "emailLabel"}}</label>
          <input id="email" type="email" maxlength="254" autocapitalize="none" autocomplete="email" spellcheck="false" />
        </div>
        <p class="error" role="alert" hidden></p>
        <button class="primary">{{.GetText "sendCode"}}</button>
      </form>

      <form id="code-step" class="card" novalidate hidden>
        <h1>{{.GetText "codeTitle"}}</h1>
        <p>{{.GetText "codeIntroduction"}} <strong id="recipient"></strong></p>
        <div class="field">
          <label for="code">{{.GetText "codeLabel"}}</label>
          <input id="code" inputmode="numeric" maxlength="32" autocomplete="one-time-code" aria-describedby="code-hint" />
          <small id="code-hint">{{.GetText "codeHint"}}</small>
        </div>
        <p class="error" role="alert" hidden></p>
        <p id="resent-notice" class="success" role="status" hidden>{{.GetText "codeResent"}}</p>
        <button class="primary">{{.GetText "verifyCode"}}</button>
        <div class="links">
          <button id="resend-code" type="button">{{.GetText "resendCode"}}</button>
          <button id="change-address" type="button">{{.GetText "changeAddress"}}</button>
        </div>
      </form>

      <section id="done-step" class="card" hidden>
        <h1>{{.GetText "doneTitle"}}</h1>
        <p>{{.GetText "doneIntroduction"}}</p>
        <a id="open-app" class="primary">{{.GetText "openApp"}}</a>
      </section>

      <script id="error-texts" type="application/json">{{.GetErrorTexts}}</script>
      <script type="module" nonce="{{.Nonce}}">{{template "signin.js"}}</script>
      {{end}}
    </main>
  </body>
</html>
