{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Disputes{% endblock %}
{% block subtitle %}Reported problems. An order’s earnings are held until you decide.{% endblock %}

{% block content %}
  {% call(dispute) ui.table(listing, records.dispute_headings, 'Order, name or phone number', 'No disputes here.') %}
    {{ records.dispute_cells(dispute) }}
  {% endcall %}
{% endblock %}
