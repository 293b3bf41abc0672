<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #14243b;
      }
      #root {
        display: flex;
      }
      #shell {
        display: grid;
        flex: 1;
        grid-template-rows: 1fr auto 1fr;
        justify-items: center;
        background: linear-gradient(#14243b, #0d5247);
        color: #c9e9dc;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      #shell svg {
        grid-row: 2;
      }
      #shell p {
        grid-row: 3;
        margin: 12px 24px;
      }
      #shell strong,
      #shell span {
        display: block;
      }
      #shell strong {
        color: #ffffff;
        font-size: 2rem;
        font-weight: 800;
      }
    </style>
    <script src="/registerServiceWorker.js" defer></script>
  </head>
  <body>
    <div id="root">
      <!-- Painted before the bundle runs. React's first render replaces it. -->
      <main id="shell">
        <svg width="112" height="112" viewBox="0 0 112 112" aria-hidden="true">
          <path
            d="M56 7A49 49 0 1 1 7.74 47.49"
            fill="none"
            stroke="#77f3bb"
            stroke-width="14"
            stroke-linecap="round"
          />
          <circle cx="56" cy="56" r="24" fill="#ffc24b" />
        </svg>
        <p>
          <strong>Noonring</strong>
          <span>Know when to reapply</span>
          <noscript>Turn on JavaScript in your browser to use Noonring.</noscript>
        </p>
      </main>
    </div>
  </body>
</html>
