{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}Audit log{% endblock %}
{% block subtitle %}Every admin action, and every view of identity data.{% endblock %}

{% block content %}
  {% call(entry) ui.table(listing, ['Action', 'Admin', 'Time'], 'Admin, action or record id', 'Nothing has been logged here.') %}
    <td>
      {% if entry.subject_id %}
        <a href="{{ url_for('admin_overview.open_record', record_id=entry.subject_id) }}">{{ entry.action | label }}</a>
        <small>{% if entry.detail %}{{ entry.detail | label }} · {% endif %}{{ entry.subject_id }}</small>
      {% else %}
        <strong>{{ entry.action | label }}</strong>
      {% endif %}
    </td>
    <td>{{ entry.admin.name }}</td>
    <td class="muted">{{ entry.created_at | time }}</td>
  {% endcall %}
{% endblock %}
