<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#0d5b54" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" />
    <title>SIMS</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0d5b54;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
