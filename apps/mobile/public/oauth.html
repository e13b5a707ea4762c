<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="dark light" />
    <title>Blackjack Card Counting Tool</title>
    <script>
      // The message that expo-web-browser waits for. Its own maybeCompleteAuthSession
      // would need the whole app here, and would write the token to localStorage.
      const CLOSE_AFTER_MS = 1000;
      const url = location.href;
      const state = new URLSearchParams(location.hash.slice(1)).get("state");
      history.replaceState(null, "", location.pathname);
      if (window.opener) {
        window.opener.postMessage({ url, expoSender: state }, location.origin);
        setTimeout(() => window.close(), CLOSE_AFTER_MS);
      } else {
        location.replace("/");
      }
    </script>
  </head>
  <body></body>
</html>
