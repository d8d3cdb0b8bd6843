<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/appleTouchIcon.png" />
    <style>
      /* The page colour until the app has loaded. */
      html {
        background-color: #faf8f4;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #14161b;
        }
      }
      /* react-native-web needs a full-height root and does its own scrolling. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
