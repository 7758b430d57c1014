{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Alerts{% endblock %}
{% block subtitle %}Most alerts resolve by themselves once their cause is fixed.{% endblock %}

{% block content %}
  {% if not config.MAIL_SERVER %}
    {{ ui.banner('Alerts are not being emailed, because the server has no MAIL_SERVER setting.') }}
  {% endif %}
  {% call(alert) ui.table(listing, ['Alert', 'Raised', 'Status'], 'Order reference or text', 'No alerts here.') %}
    <td>{{ records.alert_summary(alert) }}</td>
    <td class="muted">{{ alert.created_at | time }}</td>
    <td>
      {% if alert.resolved_at %}
        {{ ui.badge('resolved') }}
      {% else %}
        {{ ui.action_form(url_for('.resolve_alert', alert_id=alert.id), 'Mark resolved', variant='secondary') }}
      {% endif %}
    </td>
  {% endcall %}
{% endblock %}
