// `load` fires before React's first render, and precaching must not compete with that render.
const REGISTRATION_DELAY_MS = 1000;

window.addEventListener('load', () => {
  // `navigator.serviceWorker` is undefined on plain HTTP. A registration that fails is repeated at the next launch.
  setTimeout(
    () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {}),
    REGISTRATION_DELAY_MS,
  );
});
