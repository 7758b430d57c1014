{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Deletions{% endblock %}
{% block subtitle %}Each request completes by itself. Open one to see what it waits for.{% endblock %}

{% block content %}
  {% call(user) ui.table(listing, ['User', 'Status', 'Requested'], 'Name or phone number', 'No deletion requests here.') %}
    <td>{{ ui.person(user) }}</td>
    <td>{{ records.user_badges(user) }}</td>
    <td class="muted">{{ user.deletion_requested_at | elapsed }}</td>
  {% endcall %}
{% endblock %}
