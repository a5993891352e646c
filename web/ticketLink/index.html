<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta name="mobile-web-app-capable" content="yes" />
    <title>Church Camp</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <link rel="stylesheet" href="page.css" />
    <script src="page.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
