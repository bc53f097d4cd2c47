<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Piecewise preview</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./frame/frame.css" />
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./frame/main.tsx"></script>
  </body>
</html>
