@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('{{buildFontURL "inter-latin-400-normal.woff2"}}');
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('{{buildFontURL "inter-latin-600-normal.woff2"}}');
}

:root {
  color-scheme: light;
  --background: #f9fafb;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --secondary-text: #6b7280;
  --link: #2563eb;
  --error-text: #991b1b;
  --error-fill: #fee2e2;
  --success-text: #065f46;
  --success-fill: #d1fae5;
}

{{if ne .Appearance "light"}}
@media {{if eq .Appearance "dark"}} all {{else}} (prefers-color-scheme: dark) {{end}} {
  :root {
    color-scheme: dark;
    --background: #111827;
    --surface: #1f2937;
    --border: #374151;
    --text: #f9fafb;
    --secondary-text: #9ca3af;
    --link: #60a5fa;
    --error-text: #fca5a5;
    --error-fill: #7f1d1d;
    --success-text: #6ee7b7;
    --success-fill: #064e3b;
  }
}
{{end}}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

body { background: var(--background); color: var(--text); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 440px; margin: 0 auto; padding: 40px 20px; }
header { margin-bottom: 24px; font-size: 1.125rem; font-weight: 600; text-align: center; }
header p { margin-top: 6px; }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
h1 + p:not(.error) { margin-top: -8px; color: var(--secondary-text); }
strong { color: var(--text); }
label { font-size: 0.875rem; font-weight: 600; }
small { color: var(--secondary-text); font-size: 0.875rem; }

.card { display: grid; gap: 16px; padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.field { display: grid; gap: 6px; }
.error, .success { padding: 12px; border-radius: 12px; font-size: 0.875rem; }
.error { background: var(--error-fill); color: var(--error-text); }
.success { background: var(--success-fill); color: var(--success-text); }

input, button, .primary { min-height: 48px; border: 0; border-radius: 12px; background: none; font: inherit; }
input { width: 100%; padding: 0 14px; border: 1px solid var(--secondary-text); color: inherit; }
input:focus-visible { outline-offset: -1px; }
#organization-code { text-transform: uppercase; }
#code { min-height: 56px; font-size: 1.5rem; font-weight: 600; font-variant-numeric: tabular-nums; letter-spacing: 0.2em; text-align: center; }

button, .primary { color: var(--link); font-weight: 600; cursor: pointer; }
button:active, .primary:active { opacity: 0.7; }
.primary { display: flex; gap: 8px; align-items: center; justify-content: center; background: #2563eb; color: #ffffff; text-decoration: none; }
.links { display: flex; flex-wrap: wrap; justify-content: space-around; column-gap: 12px; margin: -8px; font-size: 0.875rem; }

[aria-busy='true'] .primary::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to { transform: rotate(1turn); }
}
