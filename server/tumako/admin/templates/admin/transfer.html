{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}{{ 'Withdrawal' if is_withdrawal else 'Payment' }} of {{ transfer.amount_ngwee | kwacha }}{% endblock %}
{% block subtitle %}{{ transfer.provider | label }} · {{ transfer.msisdn | phone }}{% endblock %}
{% block status %}{{ ui.badge(transfer.status) }}{% endblock %}

{% block content %}
  {% set can_correct = is_withdrawal and transfer.provider_status not in (none, transfer.status) %}
  {% if transfer.contradicted_at and user.withdrawals_blocked_at %}
    {{ ui.banner(
      'This user cannot withdraw or pay from their wallet until you unblock them on their page.',
      title='The provider contradicted the recorded result',
    ) }}
  {% endif %}
  <div class="columns">
    {% call ui.card('Details') %}
      {{ ui.person(user) }}
      {{ ui.facts({
        'Our reference': transfer.id,
        'Provider reference': transfer.external_ref,
        'Started': transfer.created_at | time,
        'Completed': transfer.completed_at and transfer.completed_at | time,
        'Provider’s answer': transfer.provider_status | label if transfer.provider_status else 'None yet',
        'Failure reason': transfer.failure_reason and transfer.failure_reason | label,
        'Times asked': transfer.attempt_count,
        'Next check': transfer.next_attempt_at and transfer.next_attempt_at | time,
      }) }}
      {% if transfer.settlement_note %}
        <blockquote><small>Settled by hand</small>{{ transfer.settlement_note }}</blockquote>
      {% endif %}
      {% if not is_withdrawal %}
        <a href="{{ url_for('admin_orders.show_order', order_id=transfer.order_id) }}">Open the order</a>
      {% endif %}
    {% endcall %}
    {% if can_correct or transfer.provider_status != 'success' %}
      {% call ui.card('Actions') %}
        {% if transfer.provider_status != 'success' %}
          {{ ui.action_form(url_for('.requery_transfer', transfer_id=transfer.id), 'Ask the provider again') }}
        {% endif %}
        {% if transfer.status == 'pending' %}
          {{ ui.confirmed_action(
            'Settle by hand',
            url_for('.settle_transfer', transfer_id=transfer.id),
            'Settle transfer',
            settlement_form,
            'We keep asking the provider afterwards, and alert you if its answer differs.',
          ) }}
        {% elif can_correct %}
          {{ ui.confirmed_action(
            'Use the provider’s result',
            url_for('.correct_withdrawal', transfer_id=transfer.id),
            'Correct withdrawal',
            description='The amount is taken from the wallet.' if transfer.provider_status == 'success'
              else 'The amount returns to the wallet. Do not do this if the user was paid another way.',
          ) }}
        {% endif %}
      {% endcall %}
    {% endif %}
  </div>
{% endblock %}
