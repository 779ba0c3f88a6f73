<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lanebell</title>
    <link rel="icon" href="data:," />
    <style>
      #splash-screen {
        position: fixed;
        inset: 0;
        background: #6d35e0 url('../assets/bell.svg') center / 100px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
