<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Alecrim preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 40px;
        margin: 24px;
        background: #dfe7e2;
        color: #0f172a;
        font:
          14px 'Literata-Regular',
          serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 68px);
        border: 10px solid #0f172a;
        border-radius: 44px;
        background: #f7faf8;
      }
      aside {
        display: grid;
        gap: 12px;
        width: 380px;
        padding: 20px;
        border-radius: 16px;
        background: #fff;
      }
      h1 {
        margin: 0;
        font:
          18px 'Literata-Bold',
          serif;
      }
      #controls,
      label {
        display: grid;
        gap: 4px;
      }
      #controls {
        grid-template-columns: 1fr 1fr;
        gap: 12px;
      }
      select,
      button {
        padding: 8px;
        border: 1px solid #7c9486;
        border-radius: 8px;
        background: #fff;
        font: inherit;
      }
      #logins {
        margin: 0;
        color: #475569;
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="./phone.html" allow="microphone; clipboard-write"></iframe>
    <aside>
      <h1>Simulated phone</h1>
      <div id="controls"></div>
      <button id="restart">Restart the app</button>
      <p id="logins"></p>
    </aside>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
