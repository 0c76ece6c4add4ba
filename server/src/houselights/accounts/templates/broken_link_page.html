{% extends "core/templates/page.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<h1>This link is incomplete</h1>
<p>Open Houselights and type the code from your e-mail, or ask for a new one there.</p>
{% endblock %}
