<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title data-text="title"></title>
    <link rel="stylesheet" href="../shared/style.css" />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <div id="lengths" class="row" role="group" data-label="length">
        <button value="15" data-text="short"></button>
        <button value="25" data-text="medium"></button>
        <button value="50" data-text="long"></button>
      </div>

      <section class="hero">
        <h1 id="phase" aria-live="polite"></h1>
        <div class="dial">
          <svg viewBox="0 0 100 100" aria-hidden="true">
            <circle cx="50" cy="50" r="46" />
            <circle id="ring" cx="50" cy="50" r="46" pathLength="1" />
          </svg>
          <p id="clock" class="figure" role="timer"></p>
        </div>
      </section>

      <div class="row">
        <button id="reset" data-text="reset"></button>
        <button id="toggle" class="primary"></button>
        <button id="skip" data-text="skip"></button>
      </div>

      <p class="hint" data-text="hint"></p>
    </main>
  </body>
</html>
