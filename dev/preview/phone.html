<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Nothing leaves this computer, not even Firestore's connection probe. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="connect-src 'self' http://127.0.0.1:*; img-src 'self' data:"
    />
    <title>Kiekuit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-bar"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
