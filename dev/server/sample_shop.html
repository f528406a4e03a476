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
      li::before {
        content: '';
        display: block;
        height: 160px;
        margin-bottom: 8px;
        background: var(--bag-color);
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Fernhill Coffee</h1>
      <p>A sample shop. Open the chat in the corner and ask “When are you open?”</p>
      <ul>
        <li style="--bag-color: #a98a68">House espresso, £9.50</li>
        <li style="--bag-color: #6f7d5c">Ethiopian filter, £11.00</li>
        <li style="--bag-color: #b5664a">Colombian decaf, £10.00</li>
      </ul>
    </main>
    $script_tag
  </body>
</html>
