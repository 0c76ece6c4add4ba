{% extends "core/templates/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% if step == "done" %}
<h1>Your account is deleted</h1>
<p>Houselights no longer has an account for {{ email }}. Any photos, videos and check-ins will be erased within 30 days.</p>
{% else %}
<h1>Delete your account</h1>
<p>
  Your name, scores and shared photos leave Houselights straight away. Your photos, videos, check-ins
  and points are erased within 30 days. Shows you proposed stay, without your name. This can't be undone.
</p>
<p>If your account is suspended, we keep a scrambled form of your address for a year, and it can't sign up again in that time.</p>
<form method="post">
  {% if step == "email" %}
  <label for="email">E-mail address</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  {% else %}
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">The code we sent to {{ email }}</label>
  <input id="code" name="code" class="code" autocomplete="one-time-code" autocapitalize="characters" spellcheck="false" required autofocus />
  {% endif %}
  {% if error_message %}<p class="error" role="alert">{{ error_message }}</p>{% endif %}
  {% if step == "email" %}
  <button class="button">E-mail me a code</button>
  {% else %}
  <button class="button destructive">Delete my account</button>
  <p><a href="delete-account">Ask for a new code</a></p>
  {% endif %}
</form>
{% endif %}
{% endblock %}
