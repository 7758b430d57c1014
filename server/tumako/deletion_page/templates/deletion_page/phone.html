{% extends "deletion_page/page.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <p class="muted">
    We erase your name, number, NRC, addresses, messages, reviews, store and photos.
    Records of money stay, without your identity.
  </p>
  <p class="muted">Orders finish first, and any money in your wallet is still yours to withdraw.</p>
  <form class="stack" method="post" action="{{ url_for('.send_code') }}">
    {{ ui.field(form.phone, autocomplete='tel', placeholder='097 123 4567', required=true) }}
    <button class="button primary">Send me a code</button>
  </form>
{% endblock %}
