{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}{{ dispute.reason | label }}{% endblock %}
{% block subtitle %}Order {{ order.reference }} · Reported {{ dispute.created_at | time }}{% endblock %}
{% block status %}{{ ui.badge(dispute.status) }}{% endblock %}

{% block content %}
  {% set is_open = dispute.status == 'open' %}
  <div class="columns">
    <div class="stack">
      {% call ui.card('Report') %}
        {{ ui.person(dispute.reporter, caption=dispute.reporter_role | label) }}
        <blockquote>{{ dispute.description or 'Erased with a deleted account.' }}</blockquote>
        {% if is_open %}
          {% if dispute.photo_id %}
            <div class="gallery">{{ records.evidence_photo(dispute, dispute.photo_id, 'Their photo') }}</div>
          {% endif %}
          <a class="button secondary" href="{{ url_for('.show_chat', dispute_id=dispute.id) }}">Read the chat and receipts</a>
          <small>Possible only while this dispute is open. Each view is logged.</small>
        {% endif %}
      {% endcall %}

      {% call ui.card('Order') %}
        {{ records.order_parties(order) }}
        {{ ui.facts({
          'Status': ui.badge(order.status),
          'Paid by the customer': order.paid_ngwee | kwacha,
          'Refunded so far': order.refund_ngwee | kwacha,
        }) }}
        <a class="button secondary" href="{{ url_for('admin_orders.show_order', order_id=order.id) }}">See the timeline and money</a>
      {% endcall %}
    </div>

    <div class="stack">
      {% if is_open %}
        {% call ui.card('Decision') %}
          {% if not order.closed_at %}
            {{ ui.banner('A refund is possible once the order has closed. Wait for it, or close it from its page.') }}
          {% elif order.customer.is_deleted %}
            {{ ui.banner('The customer has deleted their account, so there is no wallet to refund.') }}
          {% elif not refundable_ngwee %}
            {{ ui.banner('The customer already has back everything that they paid.') }}
          {% else %}
            <form class="stack" method="post" action="{{ url_for('.refund_dispute', dispute_id=dispute.id) }}">
              {{ ui.csrf_field() }}
              <p class="muted">Refund up to <strong>{{ refundable_ngwee | kwacha }}</strong>. This cannot be undone.</p>
              {{ ui.field(refund_form.amount, inputmode='decimal', autocomplete='off') }}
              <div class="field">
                <fieldset>
                  <legend>Take it from</legend>
                  {% for entry, user in held_credits %}
                    <label class="option">
                      <input type="checkbox" name="credit_ids" value="{{ entry.id }}"
                             {{ 'checked' if entry.id in (refund_form.credit_ids.data or ()) }}>
                      {{ user.name }} · {{ entry.reason | label }} · {{ entry.amount_ngwee | kwacha }}
                    </label>
                  {% endfor %}
                </fieldset>
                <small>
                  {{ 'Ticked earnings pay in proportion to their size. Tumako pays the rest.'
                     if held_credits else 'This order has no pending earnings, so Tumako pays.' }}
                </small>
              </div>
              {{ ui.field(refund_form.note) }}
              <button class="button primary">Refund the customer</button>
            </form>
          {% endif %}
          {{ ui.confirmed_action(
            'Dismiss without a refund',
            url_for('.dismiss_dispute', dispute_id=dispute.id),
            'Dismiss dispute',
            dismissal_form,
            'No money moves, and this dispute no longer holds the earnings.',
          ) }}
        {% endcall %}
      {% else %}
        {% call ui.card('Outcome') %}
          {% if dispute.resolution_note %}<blockquote>{{ dispute.resolution_note }}</blockquote>{% endif %}
          {{ ui.facts({
            'Decided': dispute.resolved_at | time,
            'Refund': dispute.refund_ngwee | kwacha,
            'Paid by Tumako': dispute.platform_expense_ngwee | kwacha,
          }) }}
          {% for deduction in dispute.deductions %}
            {{ ui.person(deduction.user, caption='Paid ' ~ deduction.amount_ngwee | kwacha) }}
          {% endfor %}
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
