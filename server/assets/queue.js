// Reloads the list of scans whenever the server reports another version of it.
import { localizeTimes } from './forms.js';

const RECONNECT_DELAY_MS = 3000;

const connection = document.getElementById('connection');
const announcement = document.getElementById('announcement');
let pendingReload = Promise.resolve();

function showConnection(text, className) {
  if (connection.textContent === text) return;
  connection.textContent = text;
  connection.className = `badge ${className}`;
}

function countWaitingScans() {
  return Number(document.querySelector('#filter-pending span').textContent);
}

async function reloadQueue() {
  const response = await fetch(location.href);
  // The session has ended, so the server sent us to sign in.
  if (response.redirected) return location.assign(response.url);
  if (!response.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const queue = page.getElementById('queue');
  if (queue.dataset.version === document.getElementById('queue').dataset.version) return;

  const previousCount = countWaitingScans();
  const focusedId = document.activeElement.closest('#queue [id]')?.id;
  localizeTimes(queue);
  document.getElementById('queue').replaceWith(queue);
  if (focusedId) (document.getElementById(focusedId) ?? queue.querySelector('[aria-current]')).focus();

  const count = countWaitingScans();
  if (count !== previousCount) {
    announcement.textContent = count === 1 ? '1 scan is waiting.' : `${count} scans are waiting.`;
  }
}

/** Runs reloads in order. After a failed one, the next heartbeat or reconnection starts another. */
function requestReload() {
  pendingReload = pendingReload.then(reloadQueue).catch(console.warn);
}

function openSocket() {
  const url = new URL('/publisher/live', location.href);
  url.protocol = url.protocol.replace('http', 'ws');
  const socket = new WebSocket(url);
  socket.addEventListener('message', ({ data }) => {
    showConnection('Live', 'approved');
    if (String(JSON.parse(data).version) !== document.getElementById('queue').dataset.version)
      requestReload();
  });
  socket.addEventListener('close', () => {
    showConnection('Reconnecting…', '');
    requestReload();
    setTimeout(openSocket, RECONNECT_DELAY_MS);
  });
}

openSocket();
