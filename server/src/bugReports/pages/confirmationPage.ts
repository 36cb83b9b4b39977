import { renderLayout } from './layout';

const CONTENT_HTML = `
<div class="confirmation">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10"/><path d="m7.5 12.5 3 3 6-6.5"/>
  </svg>
  <h1>Thank you</h1>
  <p>We have your report. You can close this page and get back to your game.</p>
</div>`;

export function renderConfirmationPage(): string {
  return renderLayout({ title: 'Report sent', contentHtml: CONTENT_HTML });
}
