{% extends "deletion_page/page.html" %}

{% block title %}{{ 'This account is suspended' if is_suspended else 'Nothing to delete' }}{% endblock %}

{% block content %}
  {% if is_suspended %}
    <p class="muted">Call or write to us, and our team will take your deletion request.</p>
  {% else %}
    <p class="muted">This number has no Tumako account.</p>
    <a class="button secondary" href="{{ url_for('.show_phone_form') }}">Try another number</a>
  {% endif %}
{% endblock %}
