/** The colours are those of the app's theme. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f5f0e8;
  --surface: #fffcf6;
  --input-border: #8b7a5a;
  --text-primary: #3a3530;
  --text-secondary: #6b5d4d;
  --accent: #b8402a;
  --on-accent: #fffcf6;
  --error: #9b2c2c;
  --success: #2f6b3f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e1b18;
    --surface: #2a2622;
    --text-primary: #f0e9dd;
    --text-secondary: #b5a892;
    --accent: #f0866b;
    --on-accent: #1e1b18;
    --error: #f29191;
    --success: #86c795;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--text-primary);
  font: 15px/1.45 'Noto Sans', system-ui, sans-serif;
}
main { max-width: 560px; margin: auto; padding: 16px 16px 32px; }
h1 { font: bold 20px/1.4 'Noto Serif', Georgia, serif; margin-bottom: 4px; }
p { color: var(--text-secondary); }
label { display: block; margin: 16px 0 4px; font-weight: 600; }
input, textarea, button {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border-radius: 6px;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 16px;
}
input, textarea { border: 1px solid var(--input-border); background: var(--surface); color: inherit; }
textarea { resize: vertical; }
::placeholder { color: var(--text-secondary); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: -1px; }
[aria-invalid] { border: 2px solid var(--error); }
button { margin-top: 24px; border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600; }
button:active, button:disabled { opacity: 0.6; }
button:focus-visible { outline-offset: 2px; }
.note, .field-error { margin-top: 8px; font-size: 13px; }
.field-error { color: var(--error); }
.form-error { margin-top: 16px; padding: 12px; border: 1px solid; border-radius: 6px; color: var(--error); }
.confirmation { padding: 25vh 24px 0; text-align: center; }
.confirmation svg { width: 64px; margin-bottom: 12px; fill: none; stroke: var(--success); stroke-width: 1.5; }
`;
