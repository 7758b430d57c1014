{% extends "referrals/base.html" %}
{% set product = link.product %}
{% set store = product.store %}
{% set badge, summary = {
  "available": ("In stock", "Order from " ~ store.name ~ ", pay with mobile money and have it delivered."),
  "sold_out": ("Sold out", "This has sold out for now. See what else " ~ store.name ~ " has in the app."),
  "store_paused": ("Store paused", store.name ~ " is not taking orders at the moment. Try this link again later."),
}[availability] %}

{% block title %}{{ product.name }} for {{ price }}{% endblock %}
{% block description %}{{ summary }}{% endblock %}

{% block metadata %}
  <meta property="og:url" content="{{ link.url }}">
  <meta property="og:image" content="{{ image_url }}">
  <meta property="og:image:type" content="image/jpeg">
  <meta property="og:image:alt" content="{{ product.name }}">
{% endblock %}

{% block content %}
  <article class="card product {{ availability }}">
    <img src="{{ product.photo_url }}?size=thumbnail" alt="">
    <div class="details">
      <small>{{ store.name }}{% if store.neighbourhood %} · {{ store.neighbourhood }}{% endif %}</small>
      <h1>{{ product.name }}</h1>
      <div class="offer">
        <strong>{{ price }}</strong>
        <span class="badge">{{ badge }}</span>
      </div>
      {% if availability == "available" %}
        <p>{{ product.description | truncate(160) or summary }}</p>
      {% else %}
        <p class="notice">{{ summary }}</p>
      {% endif %}
    </div>
  </article>
{% endblock %}
