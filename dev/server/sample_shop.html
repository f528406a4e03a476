<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample shop</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 880px;
        margin: auto;
        padding: 32px 24px 96px;
        color-scheme: light dark;
        background: light-dark(#faf6ef, #1f1a15);
        color: light-dark(#3b2a1d, #efe4d4);
        font:
          18px/1.5 Georgia,
          serif;
      }
      ul {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
        gap: 24px;
        padding: 16px 0;
        list-style: none;
      }
      li svg {
        display: block;
        width: 100%;
        height: 180px;
        margin-bottom: 8px;
        border-radius: 8px;
        background: light-dark(#efe6d6, #2e261e);
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Fernhill Coffee</h1>
      <p>A sample shop. Open the chat in the corner and ask “When are you open?”</p>
      <svg width="0" height="0" style="position: absolute" aria-hidden="true">
        <symbol id="coffee-bag" viewBox="0 0 200 180">
          <ellipse cx="100" cy="160" rx="54" ry="6" opacity="0.15" />
          <path d="M64 22h72v16l8 112q0 10-10 10H66q-10 0-10-10l8-112z" fill="currentColor" />
          <path d="M64 22h72v14H64zM136 38l8 112q0 10-10 10h-4z" opacity="0.15" />
          <rect x="74" y="66" width="50" height="66" rx="4" fill="#faf6ef" />
          <ellipse cx="99" cy="90" rx="10" ry="14" fill="#3b2a1d" />
          <path d="M99 76q-6 7 0 14t0 14" fill="none" stroke="#faf6ef" stroke-width="2" />
          <path d="M84 114h30M90 122h18" stroke="currentColor" stroke-width="3" />
        </symbol>
      </svg>
      <ul>
        <li>
          <svg color="#a98a68" aria-hidden="true"><use href="#coffee-bag" /></svg>House espresso,
          £9.50
        </li>
        <li>
          <svg color="#6f7d5c" aria-hidden="true"><use href="#coffee-bag" /></svg>Ethiopian filter,
          £11.00
        </li>
        <li>
          <svg color="#b5664a" aria-hidden="true"><use href="#coffee-bag" /></svg>Colombian decaf,
          £10.00
        </li>
      </ul>
    </main>
    $script_tag
  </body>
</html>
