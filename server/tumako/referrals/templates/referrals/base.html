{% from "referrals/icons.html" import render_icon -%}
<!doctype html>
<html lang="en-ZM">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Tumako</title>
  <meta name="description" content="{% block description %}{% endblock %}">
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Tumako">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ self.description() }}">
  {% block metadata %}{% endblock %}
  <link rel="icon" href="data:,">
  <style>{% include "referrals/page.css" %}</style>
</head>
<body>
  <header>
    <span class="logo">{{ render_icon("bag") }}</span>
    <strong>Tumako</strong>
    <small>Local stores, delivered</small>
  </header>
  <main>
    {% block content %}{% endblock %}
    <a class="button primary" href="{{ app_url }}">Open in Tumako {{ render_icon("arrow") }}</a>
    <section class="card install">
      <h2>Don’t have the app yet?</h2>
      {% if link %}
        <p>Install it, then open this link again or type this code at checkout.</p>
        <code>{{ link.code }}</code>
      {% else %}
        <p>Order from stores near you, and pay with MTN MoMo or Airtel Money.</p>
      {% endif %}
      <a class="button" href="{{ store_listing_url }}">{{ render_icon("download") }} Get it on Google Play</a>
    </section>
  </main>
</body>
</html>
