<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baton simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="panels/whatsapp.js"></script>
    <script type="module" src="panels/whatsapp-samples.js"></script>
    <script type="module" src="panels/widget.js"></script>
    <script type="module" src="panels/assistant.js"></script>
    <script type="module" src="panels/calls.js"></script>
    <script type="module" src="panels/pushes.js"></script>
    <script type="module" src="panels/mail.js"></script>
  </head>
  <body>
    <header>
      <h1>Baton simulator</h1>
      <p>Be the customer. Nothing here leaves this computer.</p>
      <p id="connection-error" role="alert" hidden>
        The simulator has stopped. Start it with npm run dev.
      </p>
    </header>
    <main>
      <div id="customer"></div>
      <div id="services"></div>
    </main>
  </body>
</html>
