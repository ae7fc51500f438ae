<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <title>Tapri</title>
  </head>
  <body>
    <main id="root"></main>
    <section id="shade" aria-label="Notification shade" popover></section>
    <script type="module" src="./phone.ts"></script>
  </body>
</html>
