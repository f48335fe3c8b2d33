<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8F5F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121615" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8f5f0, #121615);
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* An unfocused date or time input is transparent, and Chromium is slow to load this image. */
      input:not(:focus)::-webkit-calendar-picker-indicator {
        background-image: none;
      }
    </style>
  </head>
  <body>
    <noscript>Pet Record Manager needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
