<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Dispatch for delivery and field teams" />
    <title>Vanward</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon.png" />
  </head>
  <body>
    <noscript>Vanward needs JavaScript. Turn it on, then reload.</noscript>
    <div id="root"></div>
    <script type="module" src="./browser.tsx"></script>
  </body>
</html>
