<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="A cat calls you a few times a day for three slow breaths." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF4E8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171A2E" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Purrtide</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#fbf4e8, #171a2e);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Purrtide needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
