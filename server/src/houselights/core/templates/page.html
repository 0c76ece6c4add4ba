<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Houselights</title>
    {% block head %}{% endblock %}
    <style>
      :root {
        color-scheme: light dark;
        --background: #f3f6fb;
        --fill: #e7edf6;
        --text: #0a1120;
        --secondary-text: #4b5f7e;
        --primary: #0063c2;
        --on-primary: #ffffff;
        --error: #b92b20;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #090b13;
          --fill: #1b2138;
          --text: #eef2fc;
          --secondary-text: #9aa8c4;
          --primary: #3ddcff;
          --on-primary: #04121a;
          --error: #ff7a70;
        }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 17px/1.45 system-ui, sans-serif; }
      main { max-width: 440px; margin: 0 auto; padding: 48px 20px; overflow-wrap: anywhere; }
      h1 { margin: 8px 0 12px; font-size: 34px; line-height: 1.15; }
      p { color: var(--secondary-text); }
      label { display: block; margin: 24px 0 8px; font-weight: 600; }
      input, .code { width: 100%; padding: 14px 16px; border: 0; border-radius: 12px; background: var(--fill); color: var(--text); font: inherit; }
      .brand { color: var(--primary); font-weight: 700; }
      .code { font: 600 28px ui-monospace, monospace; letter-spacing: 4px; text-align: center; user-select: all; }
      .button { display: block; width: 100%; margin: 24px 0; padding: 14px 16px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      .destructive { background: var(--error); }
      .error { color: var(--error); }
      a { color: var(--primary); }
    </style>
  </head>
  <body>
    <main>
      <div class="brand">Houselights</div>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
