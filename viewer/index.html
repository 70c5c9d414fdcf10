<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Chiaro viewer</title>
  </head>
  <body></body>
</html>
