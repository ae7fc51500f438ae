<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>CGPA</title>
    <link rel="stylesheet" href="../shared/style.css" />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <section class="hero" role="status">
        <div class="row">
          <div>
            <h1>CGPA</h1>
            <p id="cgpa" class="figure"></p>
          </div>
          <div>
            <h2>SGPA</h2>
            <p id="sgpa" class="figure"></p>
          </div>
        </div>
        <p id="detail"></p>
      </section>

      <section class="card">
        <h2 data-text="semester"></h2>
        <div id="subjects" class="stack"></div>
        <button id="add" data-text="add"></button>
      </section>

      <section class="card">
        <h2 data-text="earlier"></h2>
        <div id="earlier" class="row">
          <label>
            <span data-text="creditsSoFar"></span>
            <input
              name="credits"
              type="number"
              inputmode="decimal"
              min="0"
              max="999"
              step="any"
              data-title="creditsSoFarRule"
            />
          </label>
          <label>
            <span data-text="cgpaSoFar"></span>
            <input
              name="points"
              type="number"
              inputmode="decimal"
              min="0"
              max="10"
              step="any"
              data-title="cgpaSoFarRule"
            />
          </label>
        </div>
      </section>

      <p class="hint" data-text="hint"></p>
    </main>

    <template id="subject">
      <div class="row" role="group" data-label="subject">
        <label>
          <span data-text="credits"></span>
          <input
            name="credits"
            type="number"
            inputmode="decimal"
            min="0"
            max="40"
            step="any"
            data-title="creditsRule"
          />
        </label>
        <label>
          <span data-text="grade"></span>
          <select name="points">
            <option value="" data-text="pick"></option>
            <option value="10">O · 10</option>
            <option value="9">A+ · 9</option>
            <option value="8">A · 8</option>
            <option value="7">B+ · 7</option>
            <option value="6">B · 6</option>
            <option value="5">C · 5</option>
            <option value="4">P · 4</option>
            <option value="0">F · 0</option>
          </select>
        </label>
        <button class="remove" data-label="remove">×</button>
      </div>
    </template>
  </body>
</html>
