{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Applications{% endblock %}
{% block subtitle %}Shoppers, couriers and verified badges. The longest wait comes first.{% endblock %}

{% block content %}
  {% set time_heading = 'Sent' if listing.tab == 'waiting' else 'Reviewed' %}
  {% call(application) ui.table(listing, ['Applicant', 'For', 'Flags', time_heading], 'Name or phone number', 'No applications here.') %}
    <td>{{ ui.person(application.user, records.application_url(application)) }}</td>
    <td>{{ application.purpose | label }}</td>
    <td>
      {% for flag in flags_by_id[application.id] %}
        {{ ui.badge(flag, 'warning') }}
      {% else %}
        <span class="muted">No flags</span>
      {% endfor %}
    </td>
    <td class="muted">{{ (application.reviewed_at or application.submitted_at) | elapsed }}</td>
  {% endcall %}
{% endblock %}
