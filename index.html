<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Chiaro</title>
  </head>
  <body>
    <main id="root"></main>
    <aside id="toolbar" aria-label="Development tools"></aside>
    <script type="module" src="/dev/main.tsx"></script>
  </body>
</html>
