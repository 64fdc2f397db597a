<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Tagnook</title>
    <script>
      // A phone has SQLite at once. Here its WebAssembly compiles while the app's bundle is evaluated.
      window.sqliteWorker = new Worker('/vendor/sqliteWorker.js', { type: 'module' });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
