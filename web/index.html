<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Bilateral stimulation for EMDR therapists." />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0f5c63" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12383d" media="(prefers-color-scheme: dark)" />
    <!-- Inlined, because browsers fetch an icon file again after the page has loaded. -->
    <link rel="icon" href="./favicon.svg?inline" type="image/svg+xml" />
    <title>Evenside</title>
  </head>
  <body>
    <noscript>Evenside needs JavaScript. Turn it on and reload this page.</noscript>
    <main id="root"></main>
    <script type="module" src="/main.js"></script>
  </body>
</html>
