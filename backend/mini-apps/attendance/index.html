<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title data-text="title"></title>
    <link rel="stylesheet" href="../shared/style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <section class="card">
        <h1 data-text="question"></h1>
        <div class="row">
          <label>
            <span data-text="held"></span>
            <input
              id="held"
              type="number"
              inputmode="numeric"
              min="1"
              max="9999"
              data-title="heldRule"
            />
          </label>
          <label>
            <span data-text="attended"></span>
            <input
              id="attended"
              type="number"
              inputmode="numeric"
              min="0"
              max="9999"
              data-title="attendedRule"
            />
          </label>
        </div>
        <label>
          <span data-text="needed"></span>
          <input
            id="needed"
            type="number"
            inputmode="decimal"
            min="1"
            max="100"
            step="0.01"
            value="75"
            data-title="neededRule"
          />
        </label>
      </section>

      <section class="hero" role="status">
        <p id="verdict" class="figure"></p>
        <p id="detail"></p>
      </section>
    </main>
  </body>
</html>
