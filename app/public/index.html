<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FCFAF7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171512" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#fcfaf7, #171512);
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      div {
        scrollbar-width: thin;
        scrollbar-color: light-dark(#ddd, #3b372f) transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Outfit Finder needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
