<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zonebell preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('/assets/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('/assets/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('/assets/assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }

      /* A phone matches its CJK fallback font to Inter's weight. */
      @font-face {
        font-family: Inter-SemiBold;
        src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6');
        unicode-range: U+3000-D7AF, U+FF00-FFEF;
      }
      @font-face {
        font-family: Inter-Bold;
        src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6');
        unicode-range: U+3000-D7AF, U+FF00-FFEF;
      }

      body {
        margin: 0;
        overflow: hidden;
        font:
          14px Inter-Regular,
          sans-serif;
      }
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        position: relative;
        display: flex;
        height: 100dvh;
        overflow: clip;
      }

      .status-bar {
        position: fixed;
        inset: 0 28px auto;
        display: flex;
        align-items: center;
        justify-content: space-between;
        height: 47px;
        color: #fff;
        font: 15px Inter-SemiBold;
        mix-blend-mode: difference;
      }
      .status-bar::before {
        content: attr(data-time);
      }
      .status-bar button {
        border: 0;
        background: none;
        color: inherit;
        font: 13px Inter-Medium;
        cursor: pointer;
      }

      .notifications {
        position: fixed;
        inset: 47px 8px auto;
        display: grid;
        gap: 6px;
        max-height: 60vh;
        overflow: auto;
      }
      .notifications article {
        display: flex;
        flex-wrap: wrap;
        border: 1px solid #c7c7cc;
        border-radius: 18px;
        background: #f2f2f7;
      }
      .notifications button {
        flex: 1;
        padding: 12px 16px;
        border: 0;
        background: none;
        color: #0a58ca;
        font: 14px Inter-SemiBold;
        cursor: pointer;
      }
      .notifications button:first-child {
        flex-basis: 100%;
        padding-bottom: 0;
        color: #111;
        font-family: Inter-Regular;
        text-align: left;
        white-space: pre-line;
      }
      .notifications strong {
        display: block;
        font: 15px/22px Inter-SemiBold;
      }

      .desktop {
        display: flex;
        flex: 1;
        align-items: center;
        justify-content: center;
        gap: 40px;
        background: #dbe3ec;
      }
      .desktop iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 44px;
        box-shadow: 0 16px 48px #0f172a55;
      }
      .desktop h2 {
        font: 20px Inter-Bold;
      }
      .desktop aside {
        display: grid;
        gap: 12px;
        width: 250px;
      }
      .desktop fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin: 0;
        min-width: 0;
        border: 1px solid #7c8ba1;
        border-radius: 8px;
        padding: 10px;
      }
      .desktop label,
      .desktop select {
        width: 100%;
      }
      .desktop button,
      .desktop select {
        padding: 6px 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
