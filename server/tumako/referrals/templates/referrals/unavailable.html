{# The product is not named, because its vendor or an admin has withdrawn it from public view. #}
{% extends "referrals/base.html" %}
{% from "referrals/icons.html" import render_icon %}
{% set icon_name, heading, advice = {
  "hidden": ("clock", "Not on sale right now", "The store has taken this product down for now. Try this link again later, or find something similar in the app."),
  "deleted": ("bag", "No longer on sale", "The store has stopped selling this product. You can find something similar in the app, or send a shopper for it."),
  "unknown": ("search", "We can’t find this link", "Part of it may be missing. Ask the person who shared it to send it again, or search for the product in the app."),
}[availability] %}

{% block title %}{{ heading }}{% endblock %}
{% block description %}{{ advice }}{% endblock %}

{% block content %}
  <section class="card message">
    <span class="symbol">{{ render_icon(icon_name) }}</span>
    <h1>{{ heading }}</h1>
    <p>{{ advice }}</p>
  </section>
{% endblock %}
