<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts[state ~ "_title"] }} · Alecrim</title>
    <style>
      @font-face { font-family: Literata; src: url(font); font-display: swap; }
      * { box-sizing: border-box; font-family: Literata, Georgia, serif; }
      body { margin: 0; background: #f7faf8; color: #0f172a; }
      header { padding: 48px 24px 88px; background: #047857; color: #fff; font-size: 32px; font-weight: 700; text-align: center; }
      main { width: calc(100% - 32px); max-width: 420px; margin: -56px auto 32px; padding: 24px; border: 1px solid #d5eedd; border-radius: 16px; background: #fff; }
      h1 { margin: 0 0 6px; font-size: 22px; }
      p { margin: 0; color: #475569; font-size: 15px; line-height: 1.5; }
      label { display: block; margin: 24px 0 6px; color: #475569; font-size: 13px; font-weight: 700; }
      input { width: 100%; height: 48px; padding: 0 12px; border: 1px solid #7c9486; border-radius: 12px; font-size: 16px; }
      input:focus { outline: 2px solid #047857; }
      #hint { margin-top: 6px; font-size: 13px; }
      #hint.error { color: #b91c1c; }
      button { width: 100%; height: 48px; margin-top: 24px; border: 0; border-radius: 14px; background: #047857; color: #fff; font-size: 15px; font-weight: 700; }
    </style>
  </head>
  <body>
    <header>Alecrim</header>
    <main>
      <h1>{{ texts[state ~ "_title"] }}</h1>
      <p>{{ texts[state ~ "_text"] }}</p>
      {% if state == "form" %}
      <form method="post">
        <label for="password">{{ texts.password_label }}</label>
        <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" required aria-describedby="hint" />
        <p id="hint" class="{{ 'error' if error_key }}">{{ texts[error_key or "password_hint"] }}</p>
        <button>{{ texts.submit }}</button>
      </form>
      {% endif %}
    </main>
  </body>
</html>
