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
        inset: 47px 0 auto;
        padding: 0 8px 16px;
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
        background: #fff;
        box-shadow: 0 6px 10px #0f172a40;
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

      input::-webkit-calendar-picker-indicator {
        display: none;
      }
      .picker-header {
        display: flex;
        align-items: center;
        justify-content: space-between;
      }
      .picker-grid {
        display: grid;
        grid-template-columns: repeat(6, 1fr);
      }
      .picker-grid.days {
        grid-template-columns: repeat(7, 1fr);
        /* Six weeks keep the arrows still from month to month. */
        grid-template-rows: 24px repeat(6, 40px);
      }
      .picker-grid + .picker-grid {
        padding-top: 8px;
        border-top: 1px solid #71819a55;
      }
      .picker-grid button {
        height: 40px;
        padding: 0;
        border: 0;
        border-radius: 10px;
        background: none;
        font: 15px Inter-Medium;
        cursor: pointer;
      }
      .picker-grid button:hover {
        background: #71819a33;
      }

      .desktop {
        display: flex;
        flex: 1;
        align-items: center;
        justify-content: center;
        gap: min(56px, 4vw);
        background: linear-gradient(#1b3560, #0f172a);
        color: #f8fafc;
        accent-color: #7cb4fb;
      }
      .desktop iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 44px;
        box-shadow:
          0 0 0 7px #020617,
          0 0 0 8px #71819a;
      }
      .desktop aside {
        display: grid;
        gap: 12px;
        width: 272px;
        color-scheme: dark;
        max-height: 100vh;
        overflow: auto;
      }
      .desktop h2 {
        margin: 0;
        font: 24px Inter-Bold;
      }
      .desktop p,
      .desktop output {
        margin: 0;
        color: #a3b1c6;
        line-height: 20px;
      }
      .desktop fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin: 0;
        min-width: 0;
        padding: 14px;
        border: 1px solid #334155;
        border-radius: 12px;
        background: #1e293b;
      }
      .desktop legend {
        float: left;
        color: #a3b1c6;
        font: 11px Inter-Bold;
        letter-spacing: 0.9px;
        text-transform: uppercase;
      }
      .desktop :is(legend, label, select, output) {
        width: 100%;
      }
      .desktop button,
      .desktop select {
        flex-grow: 1;
        padding: 9px 10px;
        border: 0;
        border-radius: 8px;
        background: #334155;
        color: inherit;
        font: 13px Inter-SemiBold;
        cursor: pointer;
      }
      .desktop .primary {
        padding: 12px;
        background: #7cb4fb;
        color: #0b1a33;
      }
      .desktop button:enabled:hover {
        filter: brightness(1.15);
      }
      .desktop button:disabled {
        opacity: 0.4;
        cursor: default;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
