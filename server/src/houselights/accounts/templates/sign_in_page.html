{% extends "core/templates/page.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<h1>Sign in</h1>
<p>Continue in the app as {{ email }}.</p>
<a class="button" href="{{ app_url }}">Open Houselights</a>
<p>Reading this on another device? Type this code into the app:</p>
<p class="code">{{ code }}</p>
{% endblock %}
