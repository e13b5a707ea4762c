<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#fcfcfc" media="(prefers-color-scheme: light)" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Blackjack Tool" />
    <title>Blackjack Card Counting Tool</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        background: #000000;
        overscroll-behavior: none;
        /* Two quick taps on a key are two cards, not a zoom. Pinching still zooms. */
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        overflow: hidden;
      }
      button {
        -webkit-user-select: none;
        user-select: none;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      @media (prefers-color-scheme: light) {
        html,
        body {
          background: #fcfcfc;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
