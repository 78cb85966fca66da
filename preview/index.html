<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Temp Contacts</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Simulated phone"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
