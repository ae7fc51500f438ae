<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./desk.css" />
    <title>Tapri preview</title>
  </head>
  <body>
    <iframe title="Tapri" src="./phone.html"></iframe>
    <aside>
      <h1>Tapri preview</h1>
      <p>
        Each tab is a phone of its own.
        <a href="./" target="_blank" rel="noopener">Open another</a> and chat between the two.
      </p>
      <button value="open-shade">Show notifications</button>
      <button value="fire-call">Fire an incoming call</button>
      <button value="phone-call">Interrupt with a phone call</button>
      <h2>Sample members</h2>
      <dl id="logins"></dl>
      <h2>Sign-in codes</h2>
      <dl id="codes"></dl>
    </aside>
    <script type="module" src="./desk.ts"></script>
  </body>
</html>
