<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Pacemark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f1e7, #17140f);
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Pacemark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
