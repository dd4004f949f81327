// Enhances every page. Each one also works without this script.
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

/** Shows the times under `root` in the browser's time zone. */
export function localizeTimes(root) {
  for (const time of root.querySelectorAll('time')) {
    time.textContent = TIME_FORMAT.format(new Date(time.dateTime));
  }
}

/** Refuses a second submission. A disabled button would lose its value and the focus. */
function markBusy(event) {
  const { target: form, submitter } = event;
  if (form.method !== 'post') return;
  if (form.ariaBusy) return event.preventDefault();
  form.ariaBusy = 'true';

  const originalNodes = [...submitter.childNodes];
  if (!submitter.ariaLabel) submitter.replaceChildren('Please wait…');
  const restoreForm = () => {
    form.ariaBusy = null;
    submitter.replaceChildren(...originalNodes);
  };
  // The Back button can restore this page as it was left, and Escape stops the request.
  window.addEventListener('pageshow', restoreForm, { once: true });
  window.navigation?.addEventListener('navigateerror', restoreForm, { once: true });
}

localizeTimes(document);
document.addEventListener('submit', markBusy);
