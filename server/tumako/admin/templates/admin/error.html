{% extends "admin/base.html" %}
{% import "admin/macros.html" as ui %}

{% set heading, message = {
  400: ('This form has expired', 'Go back, reload the page and try again.'),
  404: ('Page not found', 'Check the address, or start again from the overview.'),
  413: ('That is too much to send', 'Go back and shorten what you entered.'),
  429: ('Too many tries', 'Sign-in is paused for a while. Try again later.'),
}.get(status.value, ('Something went wrong', 'Nothing was changed. Try again in a moment.')) %}

{% block title %}{{ heading }}{% endblock %}

{% block body %}
  <main class="dialog stack">
    <div class="brand">{{ ui.logo() }}</div>
    <section class="card stack">
      <div>
        <small>Error {{ status.value }}</small>
        <h1>{{ heading }}</h1>
        <p class="muted">{{ message }}</p>
      </div>
      <a class="button primary" href="{{ url_for('admin_overview.show_overview') }}">Go to the overview</a>
    </section>
  </main>
{% endblock %}
