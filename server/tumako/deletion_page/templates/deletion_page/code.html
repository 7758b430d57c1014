{% extends "deletion_page/page.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <p class="muted">We sent an SMS to {{ form.phone.data }}.</p>
  {{ ui.banner('If you have no orders or money left, your account is erased right away. This cannot be undone.') }}
  <form class="stack" method="post" action="{{ url_for('.confirm_deletion') }}">
    <input type="hidden" name="phone" value="{{ form.phone.data }}">
    {{ ui.field(form.code, autocomplete='one-time-code', inputmode='numeric', required=true, autofocus=true) }}
    <button class="button destructive">Delete my data</button>
    <button class="button secondary" formaction="{{ url_for('.send_code') }}" formnovalidate>Send a new code</button>
  </form>
{% endblock %}
