{% extends "core/templates/page.html" %}
{% block title %}{{ title }}{% endblock %}
{% block head %}
<meta property="og:site_name" content="Houselights" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:description" content="{{ details | join(' · ') }}" />
{% if picture %}<meta property="og:image" content="{{ picture.url }}" />{% endif %}
{% endblock %}
{% block content %}
{% if picture %}
<img src="{{ picture.url }}" alt="" style="width: 100%; margin: 16px 0; aspect-ratio: 4 / 3; border-radius: 16px; object-fit: cover" />
{% endif %}
<h1>{{ title }}</h1>
<p>{% for detail in details %}{{ detail }}<br />{% endfor %}</p>
<a class="button" href="{{ app_url }}">Open in Houselights</a>
{% endblock %}
