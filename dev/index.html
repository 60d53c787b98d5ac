<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kinday</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
