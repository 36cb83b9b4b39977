import { createHash } from 'node:crypto';

/**
 * Posts the form without a navigation. If a navigation failed, the web view would replace the page
 * with an error, and the typed report would be lost.
 */
export const SUBMISSION_SCRIPT = `
async function submitForm(form) {
  const body = new URLSearchParams(new FormData(form));
  const response = await fetch(form.action, { method: 'POST', body });
  if (response.redirected) return location.replace(response.url);

  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const returnedForm = page.getElementById(form.id);
  if (!returnedForm) throw new Error('the response with status ' + response.status + ' has no form');
  form.replaceWith(returnedForm);
  returnedForm.querySelector('[role=alert]').scrollIntoView({ block: 'center' });
}

document.addEventListener('input', ({ target }) => {
  target.removeAttribute('aria-invalid');
  document.getElementById(target.name + '-error')?.remove();
});

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const button = event.target.querySelector('button');
  const networkError = document.getElementById('network-error');
  button.disabled = true;
  networkError.hidden = true;
  submitForm(event.target).catch(() => {
    button.disabled = false;
    networkError.hidden = false;
    button.scrollIntoView({ block: 'center' });
  });
});
`;

/** Allows this script, and no other, in a Content-Security-Policy. */
export const SUBMISSION_SCRIPT_SOURCE = `'sha256-${createHash('sha256').update(SUBMISSION_SCRIPT).digest('base64')}'`;
