<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Back to Chipless</title>
    <style>
      body { display: grid; place-items: center; min-height: 90vh; margin: 0; font: 17px/1.5 system-ui, sans-serif; text-align: center; }
      main { max-width: 340px; padding: 20px; }
      svg { width: 72px; }
      h1 { margin: 16px 0 0; font-size: 28px; }
      a { display: block; margin-top: 24px; padding: 15px 20px; border-radius: 999px; background: #ff7a33; color: #111; font-weight: 700; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 96 96" fill="#111" aria-hidden="true">
        <rect width="96" height="96" rx="22" fill="#ff7a33" />
        <circle cx="15" cy="15" r="3" /><circle cx="81" cy="15" r="3" /><circle cx="15" cy="81" r="3" /><circle cx="81" cy="81" r="3" />
        <path d="M65 27.5H47a20.5 20.5 0 0 0 0 41h18" transform="translate(8.5) skewX(-10)" fill="none" stroke="#111" stroke-width="12" />
        <circle cx="66" cy="48" r="8" fill="#fff" />
      </svg>
      <h1>Back to Chipless</h1>
      <p>The app shows whether your payment went through. You can close this page.</p>
      <a href="chipless://races/{{ race_id }}/payment">Open the app</a>
    </main>
  </body>
</html>
