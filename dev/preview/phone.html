<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mezzala</title>
    <link rel="icon" href="../../assets/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-bars" aria-hidden="true">
      <div class="status-bar"><span>9:41</span><span class="battery"></span></div>
      <div class="home-indicator"></div>
    </div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
