<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Khanak</title>
    <style>
      html {
        color-scheme: dark;
        background: #1a1a1a;
      }
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
        height: 100vh;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./browser/phoneEntry.tsx"></script>
  </body>
</html>
