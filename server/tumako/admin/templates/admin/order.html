{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Order {{ order.reference }}{% endblock %}
{% block subtitle %}
  {{ [
    order.type | label,
    order.store.name if order.store else order.store_type and order.store_type | label,
    order.item_count ~ (' item' if order.item_count == 1 else ' items'),
    order.neighbourhood,
  ] | select | join(' · ') }}
{% endblock %}
{% block status %}{{ ui.badge(order.status) }}{% endblock %}

{% block content %}
  {% for alert in alerts %}{{ ui.banner(alert.message, title=alert.kind | label) }}{% endfor %}
  <div class="columns">
    <div class="stack">
      {% call ui.card('Timeline') %}
        <ol class="timeline">
          <li><strong>Created</strong><small>{{ order.created_at | time }}</small></li>
          {% for event in order.events %}
            {% set has_new_status = loop.first or event.status != loop.previtem.status %}
            <li>
              <strong>{{ (event.status if has_new_status else event.action) | label }}</strong>
              <small>{{ event.created_at | time }}</small>
              {% if event.note %}<blockquote>{{ event.note }}</blockquote>{% endif %}
            </li>
          {% endfor %}
        </ol>
        {% if order.close_reason %}
          {{ ui.facts({
            'Why it closed': order.close_reason | label,
            'Resolution': order.failure_resolution and order.failure_resolution | label,
            'Reason given': order.close_note,
          }) }}
        {% endif %}
      {% endcall %}
      {% if disputes %}
        {% call ui.card('Disputes') %}
          {% call(dispute) ui.rows(disputes, records.dispute_headings) %}{{ records.dispute_cells(dispute) }}{% endcall %}
        {% endcall %}
      {% endif %}

      {% call ui.card('Money') %}
        {{ ui.facts({
          'Budget cap': order.budget_cap_ngwee and order.budget_cap_ngwee | kwacha,
          'Receipts' if order.type == 'request' else 'Products': order.subtotal_ngwee | kwacha,
          'Fee': order.fee_ngwee | kwacha,
          'Paid by the customer': order.paid_ngwee | kwacha,
          'Refunded to the customer': order.refund_ngwee | kwacha,
          'Tumako’s revenue': revenue_ngwee | kwacha if order.closed_at else none,
          'Loss paid by Tumako': order.platform_expense_ngwee | kwacha if order.platform_expense_ngwee else none,
        }) }}
      {% endcall %}
      {% if order.payments %}
        {% call ui.card('Mobile money') %}{{ records.transfer_rows(order.payments) }}{% endcall %}
      {% endif %}
      {% if entries %}
        {% call ui.card('Wallet entries') %}
          {% call(row) ui.rows(entries, ['Wallet', 'For', 'Status', 'Amount']) %}
            {% set entry, user = row %}
            <td>{{ ui.person(user) }}</td>
            <td>{{ entry.reason | label }}</td>
            <td>{{ ui.badge(entry.status) }}</td>
            <td class="amount">{{ records.entry_amount(entry) }}</td>
          {% endcall %}
        {% endcall %}
      {% endif %}
    </div>
    <div class="stack">
      {% call ui.card('People') %}
        {{ records.order_parties(order) }}
      {% endcall %}
      {% if allowed_actions %}
        {% call ui.card('Actions') %}
          {% if 'reissue_delivery_code' in allowed_actions %}
            {{ ui.action_form(
              url_for('.reissue_delivery_code', order_id=order.id),
              'Issue a new delivery code',
              description='A new code replaces the old one and unlocks entry. Only the customer sees it.',
              variant='primary' if order.is_delivery_code_locked else 'secondary',
            ) }}
          {% endif %}
          {% if 'fail' in allowed_actions %}
            {{ ui.confirmed_action(
              'Close this order',
              url_for('.close_order', order_id=order.id),
              'Close order',
              closure_form,
              'The order is marked as failed and its money is settled. This cannot be undone.',
            ) }}
          {% endif %}
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
