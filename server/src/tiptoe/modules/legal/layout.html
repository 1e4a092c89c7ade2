<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>$title · Tiptoe</title>
    <style>
      body { font: 17px/1.5 system-ui, sans-serif; margin: 0 auto; max-width: 36rem; padding: 24px; }
      h1 { font-size: 28px; letter-spacing: -0.02em; }
      h2 { font-size: 19px; margin: 28px 0 4px; }
      p { margin: 0 0 12px; }
    </style>
  </head>
  <body>
    <h1>$title</h1>
    $content
  </body>
</html>
