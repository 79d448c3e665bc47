<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tarn preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">
      <p class="loading-message">Starting Tarn. The first build can take a minute or two.</p>
    </div>
    <aside id="simulator"></aside>
  </body>
</html>
