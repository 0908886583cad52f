// Enhancements only: every form works without this script.
/* global clearTimeout, document, fetch, FormData, setTimeout, URLSearchParams, window */

const PREVIEW_DELAY_MS = 250;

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

document.querySelector('[aria-invalid="true"]')?.focus();

for (const select of document.querySelectorAll('.filters select')) {
  select.addEventListener('change', () => select.form.requestSubmit());
}

// A download does not reload the page, so its button is replaced here.
for (const form of document.querySelectorAll('[data-single-download] form')) {
  form.addEventListener('submit', () => {
    form.hidden = true;
    form.nextElementSibling.hidden = false;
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
let previewTimer;

async function refreshPreview() {
  const requestTimer = previewTimer;
  const response = await fetch(preview.dataset.previewUrl, {
    method: 'POST',
    body: new URLSearchParams(new FormData(guardedForm)),
    redirect: 'manual',
  });
  const html = await response.text();
  if (response.ok && requestTimer === previewTimer) preview.innerHTML = html;
}

if (preview) {
  guardedForm.addEventListener('input', () => {
    clearTimeout(previewTimer);
    previewTimer = setTimeout(refreshPreview, PREVIEW_DELAY_MS);
  });
}
