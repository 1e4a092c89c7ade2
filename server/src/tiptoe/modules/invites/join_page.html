<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>You’re invited to a Nursery on Tiptoe</title>
    <style>
      body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #111111; color: #f0f0f0; font: 16px/1.45 system-ui, sans-serif; }
      main { display: grid; gap: 20px; max-width: 340px; padding: 32px 20px; text-align: center; }
      svg { justify-self: center; }
      h1 { margin: 0; font-size: 26px; font-weight: 600; letter-spacing: -0.5px; }
      p { margin: 0; color: #9c9ca3; }
      code { padding: 16px; border-radius: 16px; background: #1b1b1d; font: 30px ui-monospace, monospace; letter-spacing: 2px; user-select: all; }
      code:empty { display: none; }
      a { padding: 15px; border-radius: 14px; background: #f0f0f0; color: #111111; font-weight: 500; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <svg width="132" height="132" viewBox="0 0 132 132" aria-hidden="true">
        <circle cx="66" cy="66" r="66" fill="#2a2145" />
        <circle cx="64" cy="68" r="32" fill="#f6dfa8" />
        <circle cx="80" cy="55" r="27" fill="#2a2145" />
      </svg>
      <h1>You’re invited to a Nursery</h1>
      <code></code>
      <a href="tiptoe://join">Open in Tiptoe</a>
      <p>No Tiptoe yet? Get it from your app store, sign in, and tap Join with invite code.</p>
    </main>
    <script>
      const code = location.hash.match(/^#([0-9A-Z]{8})\b/)?.[1]
      if (code) {
        document.querySelector('code').textContent = `${code.slice(0, 4)}-${code.slice(4)}`
        document.querySelector('a').href = `tiptoe://join?code=${code}`
      }
    </script>
  </body>
</html>
