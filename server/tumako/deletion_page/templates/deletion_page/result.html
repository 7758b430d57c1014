{% extends "deletion_page/page.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}We have your request{% endblock %}

{% block content %}
  {% if blockers.is_empty %}
    {{ ui.banner('Your data is being erased. We will send you an SMS when it is done.', 'success') }}
  {% else %}
    <p class="muted">Your data is erased as soon as these are cleared, and we will send you an SMS.</p>
    {{ records.deletion_blockers(blockers) }}
    <p class="muted">
      To finish an order, collect your money or cancel this request, open the app and choose
      Profile, then Data deletion.
    </p>
  {% endif %}
{% endblock %}
