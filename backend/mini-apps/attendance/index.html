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
      <div class="chips">
        <div id="subjects"></div>
        <button id="add" data-label="add">+</button>
      </div>

      <section class="hero" role="status">
        <p id="verdict" class="figure"></p>
        <p id="detail"></p>
      </section>

      <section class="card">
        <h1 data-text="question"></h1>
        <label>
          <span data-text="subject"></span>
          <input id="subject" maxlength="24" autocomplete="off" />
        </label>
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
        <div class="row">
          <button id="missed" data-text="missed"></button>
          <button id="went" class="primary" data-text="went"></button>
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

      <details id="removal">
        <summary data-text="remove"></summary>
        <button id="remove" data-text="confirmRemoval"></button>
      </details>
    </main>
  </body>
</html>
