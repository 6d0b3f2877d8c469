<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kiekuit</title>
    <link
      rel="icon"
      href="../../android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png"
    />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <link rel="stylesheet" href="./panel/handset.css" />
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
