<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Give away, swap, lend and ask for things nearby." />
    <title>Giveaway</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <noscript>Giveaway needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/index.web.ts"></script>
  </body>
</html>
