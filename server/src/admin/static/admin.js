// Enhancements only: every form works without this script.

const PREVIEW_DELAY_MS = 250;

/** @type {HTMLFormElement | null} */
const guardedForm = document.querySelector('form[data-has-unsaved-input]');
let hasUnsavedInput = guardedForm?.dataset.hasUnsavedInput === 'true';

guardedForm?.addEventListener('input', () => {
  hasUnsavedInput = true;
});

window.addEventListener('beforeunload', event => {
  if (hasUnsavedInput) event.preventDefault();
});

document.addEventListener('submit', event => {
  const question = event.submitter?.dataset.confirm;
  if (question && !window.confirm(question)) {
    event.preventDefault();
    return;
  }
  if (event.target === guardedForm) hasUnsavedInput = false;
  if (event.submitter?.hasAttribute('aria-busy')) event.submitter.ariaBusy = 'true';
});

// The back-forward cache restores a page with its button still pending.
window.addEventListener('pageshow', () => {
  document.querySelector('[aria-busy="true"]')?.setAttribute('aria-busy', 'false');
});

/** @type {HTMLElement | null} */
const firstInvalidInput = document.querySelector('[aria-invalid="true"]');
firstInvalidInput?.focus();

document.querySelector('.filters')?.addEventListener('change', ({ target }) => {
  if (target instanceof HTMLSelectElement) target.form?.requestSubmit();
});

// A download does not reload the page, so its button is replaced here.
for (const form of document.querySelectorAll('[data-single-download] form')) {
  form.addEventListener('submit', () => {
    form.setAttribute('hidden', '');
    form.nextElementSibling?.removeAttribute('hidden');
  });
}

// The server does not know the editor's time zone, and renders UTC.
for (const time of document.querySelectorAll('time')) {
  time.textContent = new Date(time.dateTime).toLocaleString(document.documentElement.lang, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

const preview = document.querySelector('[data-preview-url]');
const previewUrl = preview?.getAttribute('data-preview-url');
let previewTimer = 0;

/** @returns {Promise<void>} */
async function refreshPreview() {
  if (!guardedForm || !preview || !previewUrl) return;
  const requestTimer = previewTimer;
  const entries = [...new FormData(guardedForm)].map(([name, value]) => [name, String(value)]);
  const response = await fetch(previewUrl, {
    method: 'POST',
    body: new URLSearchParams(entries),
    redirect: 'manual',
  });
  const html = await response.text();
  if (response.ok && requestTimer === previewTimer) preview.innerHTML = html;
}

guardedForm?.addEventListener('input', () => {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(refreshPreview, PREVIEW_DELAY_MS);
});
