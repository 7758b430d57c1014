{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Users{% endblock %}
{% block subtitle %}Everyone with a Tumako account, newest first.{% endblock %}

{% block content %}
  {% call(user) ui.table(listing, ['User', 'Roles', 'Status', 'Joined'], 'Name or phone number', 'No users here.') %}
    <td>{{ ui.person(user) }}</td>
    <td>{{ user.roles | map('label') | join(', ') }}</td>
    <td>{{ records.user_badges(user) }}</td>
    <td class="muted">{{ user.created_at | time }}</td>
  {% endcall %}
{% endblock %}
