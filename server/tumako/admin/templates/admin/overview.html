{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Overview{% endblock %}
{% block subtitle %}{{ today.strftime('%A') }} {{ today | date }}, Lusaka time{% endblock %}

{% block content %}
  <section class="hero">
    <div>
      <h2>Collected today</h2>
      <p class="metric">{{ figures.collected_ngwee | kwacha }}</p>
    </div>
    <dl>
      <div><dt>Tumako’s revenue</dt><dd class="gold">{{ figures.revenue_ngwee | kwacha }}</dd></div>
      <div><dt>Delivered</dt><dd>{{ figures.delivered_count }}</dd></div>
      <div><dt>Active orders</dt><dd>{{ figures.active_count }}</dd></div>
    </dl>
  </section>

  <h2>Needs attention</h2>
  <div class="queues">
    {% for section in sections if section.queue %}
      {% set item_count = section.queue.count_items() %}
      <a class="card queue" href="{{ url_for(section.endpoint, tab=section.queue.tab) }}">
        <span class="metric">{{ item_count }}</span>
        <span class="tile {{ 'warning' if item_count else 'success' }}">
          {{ ui.icon(section.icon if item_count else 'check') }}
        </span>
        <span class="muted">{{ section.queue.label }}</span>
      </a>
    {% endfor %}
  </div>

  <div class="columns">
    {% call ui.card('Latest alerts') %}
      {% if alerts %}
        {% call(alert) ui.rows(alerts, ['Alert', 'Raised']) %}
          <td>{{ records.alert_summary(alert) }}</td>
          <td class="muted">{{ alert.created_at | elapsed }}</td>
        {% endcall %}
      {% else %}
        {{ ui.empty_state('No open alerts.') }}
      {% endif %}
    {% endcall %}
    <div class="stack">
      {% call ui.card('Today’s money') %}
        {{ ui.facts({
          'Earnings credited': figures.credited_ngwee | kwacha,
          'Refunds and reimbursements': figures.refunded_ngwee | kwacha,
          'Of which dispute refunds': figures.dispute_refund_ngwee | kwacha,
          'Withdrawals paid': figures.paid_out_ngwee | kwacha,
          'Losses paid by Tumako': figures.expense_ngwee | kwacha,
        }) }}
      {% endcall %}
      {% call ui.card('Owed to users now') %}
        {{ ui.facts({
          'Available to withdraw': figures.available_ngwee | kwacha,
          'Pending earnings': figures.pending_ngwee | kwacha,
        }) }}
      {% endcall %}
    </div>
  </div>
{% endblock %}
