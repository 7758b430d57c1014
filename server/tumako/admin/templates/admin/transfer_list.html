{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Transfers{% endblock %}
{% block subtitle %}Mobile money payments and withdrawals.{% endblock %}

{% block content %}
  {% if unresolved_transfers %}
    {% set oldest_transfers = unresolved_transfers[:listing.page.per_page] %}
    {% call ui.card('Stuck or contradicted') %}
      {{ records.transfer_rows(oldest_transfers) }}
      {% if unresolved_transfers | length > oldest_transfers | length %}
        <small>The first {{ oldest_transfers | length }} of {{ unresolved_transfers | length }}. Search below for any other.</small>
      {% endif %}
    {% endcall %}
  {% endif %}
  {% call(transfer) ui.table(listing, records.transfer_headings, 'Reference, name or phone', 'No transfers here.') %}
    {{ records.transfer_cells(transfer) }}
  {% endcall %}
{% endblock %}
