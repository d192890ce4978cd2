<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Declutter</title>
  </head>
  <body>
    <noscript>Declutter needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
