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
      /* Two colours, so that the ring shows on light screens, dark screens and artwork. */
      :focus-visible:not(input, [role="dialog"] [tabindex="-1"]) {
        outline: 2px solid #171a2e;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px #f2b65a;
      }
    </style>
  </head>
  <body>
    <noscript>Purrtide needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
