<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sevabahi preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="phone"></main>
    <details id="panel">
      <summary aria-label="Sample accounts and messages"></summary>
      <h1>Sevabahi preview</h1>
      <label
        ><input id="airplane" type="checkbox" role="switch" /> Airplane
        mode</label
      >
      <h2>SMS messages</h2>
      <ul id="messages"></ul>
      <h2>Sample accounts</h2>
      <p>Every password is <code id="password"></code></p>
      <ul id="logins"></ul>
    </details>
    <script type="module" src="./page.js"></script>
  </body>
</html>
