<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Piecewise</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #2b1b72;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      #app {
        display: flex;
        /* As on a phone. A caret left by a tap would slow every later frame. */
        user-select: none;
      }
      :focus-visible {
        outline: 3px solid #fff;
        box-shadow: 0 0 0 6px #241b4d;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
