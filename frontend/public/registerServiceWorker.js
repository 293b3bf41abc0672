// Registration waits for `load` so that precaching does not compete with the first screen.
// `navigator.serviceWorker` is undefined on plain HTTP.
window.addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
