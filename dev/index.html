<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Triplicate</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <div id="tools"></div>
    <div id="sample-capture"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
