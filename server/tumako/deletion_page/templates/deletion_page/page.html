{% extends "admin/base.html" %}
{% import "admin/macros.html" as ui %}

{% block site_name %}Tumako{% endblock %}

{% block body %}
  <main class="dialog stack">
    <div class="brand">{{ ui.logo() }}</div>
    <section class="card stack">
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </section>
    <p class="muted">
      Need help? Call <a href="tel:{{ support_phone }}">{{ support_phone | phone }}</a>
      or write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.
    </p>
  </main>
{% endblock %}
