<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Daparte</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#e2e4ee, #05060d);
        color-scheme: light dark;
      }
      /* A frame gives the app a window of phone size, which is what its layout measures. */
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 24px;
          box-shadow: 0 16px 48px rgb(15 13 46 / 25%);
        }
      }
    </style>
    <script>
      if (innerWidth < 500) location.replace('app.html');
    </script>
  </head>
  <body>
    <iframe title="Daparte" src="app.html" allow="clipboard-write"></iframe>
  </body>
</html>
