<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Attendance</title>
    <link rel="stylesheet" href="../shared/style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <section class="card">
        <h1>How many classes can I miss?</h1>
        <div class="row">
          <label>
            Classes held
            <input
              id="held"
              type="number"
              inputmode="numeric"
              min="1"
              max="9999"
              title="Classes held is a whole number from 1 to 9,999."
            />
          </label>
          <label>
            You attended
            <input
              id="attended"
              type="number"
              inputmode="numeric"
              min="0"
              max="9999"
              title="Classes attended is a whole number from 0 to 9,999."
            />
          </label>
        </div>
        <label>
          Attendance you need (%)
          <input
            id="needed"
            type="number"
            inputmode="decimal"
            min="1"
            max="100"
            step="0.01"
            value="75"
            title="The attendance you need is from 1 to 100, with two decimals at most."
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
