<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="An offline Japanese dictionary with JLPT lessons and flashcards."
    />
    <meta name="theme-color" content="#F7F4EC" />
    <meta
      http-equiv="Content-Security-Policy"
      content="connect-src 'self'; font-src 'self'; img-src 'self' data:"
    />
    <title>Kotoba Note</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
    <script>
      // The chosen theme from the first paint, before the app has loaded.
      try {
        document.documentElement.dataset.theme = localStorage.theme;
      } catch {
        // With storage blocked, the system's theme applies.
      }
      function sayNotLoaded() {
        document.getElementById('loading').textContent =
          'The app did not load. Check your connection, then reload the page.';
      }
      addEventListener('vite:preloadError', sayNotLoaded);
      addEventListener(
        'error',
        ({ target }) => target.tagName === 'SCRIPT' && addEventListener('load', sayNotLoaded),
        true,
      );
    </script>
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root"><p id="loading" role="status">Loading Kotoba Note…</p></div>
    <noscript>Kotoba Note needs JavaScript.</noscript>
  </body>
</html>
