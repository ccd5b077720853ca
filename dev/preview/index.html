<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Spinney preview</title>
    <link rel="icon" href="/assets/app/assets/icons/tab-trees.png" />
    <link rel="stylesheet" href="/leaflet/leaflet.css" />
    <style>
      @font-face {
        font-family: FiraSans-Regular;
        src: url(/assets/app/assets/fonts/FiraSans-Regular.ttf);
      }
      @font-face {
        font-family: FiraSans-Medium;
        src: url(/assets/app/assets/fonts/FiraSans-Medium.ttf);
      }
      @font-face {
        font-family: FiraSans-SemiBold;
        src: url(/assets/app/assets/fonts/FiraSans-SemiBold.ttf);
      }
      @font-face {
        font-family: FiraSans-Italic;
        src: url(/assets/app/assets/fonts/FiraSans-Italic.ttf);
      }
      html {
        background: light-dark(#d8dccf, #050806);
        height: 100%;
        overflow: hidden;
      }
      /* The transform keeps fixed-position modals inside the phone's width. */
      body {
        height: 100%;
        margin: 0 auto;
        max-width: 430px;
        overflow: clip;
        transform: translate(0);
      }
      #root {
        height: 100%;
      }
      svg {
        flex-shrink: 0;
      }
      dialog {
        border: 0;
        border-radius: 20px;
        font: 15px/21px FiraSans-Regular;
        overflow-wrap: anywhere;
        padding: 20px 20px 8px;
        white-space: pre-line;
        width: 260px;
      }
      dialog::backdrop {
        background: rgb(0 0 0 / 45%);
      }
      dialog h2 {
        font: 18px/24px FiraSans-SemiBold;
        margin: 0;
      }
      dialog footer {
        text-align: right;
      }
      dialog button {
        background: none;
        border: 0;
        color: light-dark(#2c6b2f, #a6d05a);
        cursor: pointer;
        font: 15px FiraSans-SemiBold;
        min-height: 44px;
        padding: 0 12px;
      }
      input[type='date'] {
        font: 16px FiraSans-Regular;
        padding: 12px;
      }
    </style>
  </head>
  <body>
    <main id="root" data-api-url="API_URL"></main>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
