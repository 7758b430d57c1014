{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}Orders{% endblock %}
{% block subtitle %}Find an order by its reference, or by anyone involved in it.{% endblock %}

{% block content %}
  {% call(order) ui.table(listing, ['Order', 'Customer', 'Created', 'Status', 'Total'], 'Reference, name or phone', 'No orders here.') %}
    <td>
      <a href="{{ url_for('.show_order', order_id=order.id) }}">Order {{ order.reference }}</a>
      <small>{{ order.type | label }}</small>
    </td>
    <td>{{ order.customer.name or 'Unnamed user' }}</td>
    <td class="muted">{{ order.created_at | time }}</td>
    <td>{{ ui.badge(order.status) }}</td>
    <td class="amount">{{ order.total_ngwee | kwacha }}</td>
  {% endcall %}
{% endblock %}
