<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Limewater figures</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./gallery/main.tsx"></script>
  </body>
</html>
