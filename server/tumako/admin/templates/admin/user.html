{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}{{ user.name or ('Deleted user' if user.is_deleted else 'Unnamed user') }}{% endblock %}
{% block subtitle %}{{ user.phone | phone }}{% endblock %}
{% block status %}{{ records.user_badges(user) }}{% endblock %}

{% block content %}
  <section class="hero">
    <div>
      <h2>Available balance</h2>
      <p class="metric">{{ wallet.available_ngwee | kwacha }}</p>
    </div>
    <dl>
      <div><dt>Pending</dt><dd class="gold">{{ wallet.pending_ngwee | kwacha }}</dd></div>
      <div><dt>Jobs done</dt><dd>{{ user.completed_job_count }}</dd></div>
      <div><dt>Rating</dt><dd>{{ user.rating_avg or 'None' }}</dd></div>
    </dl>
  </section>
  <div class="columns">
    <div class="stack">
      {% call ui.card('Latest wallet entries') %}
        {% if entries %}
          {% call(entry) ui.rows(entries, ['Entry', 'Status', 'Amount']) %}
            <td>
              <a href="{{ url_for('admin_overview.open_record', record_id=entry.order_id or entry.source_id) }}">{{ entry.reason | label }}</a>
              <small>{{ entry.created_at | time }}</small>
            </td>
            <td>{{ ui.badge(entry.status) }}</td>
            <td class="amount">{{ records.entry_amount(entry) }}</td>
          {% endcall %}
        {% else %}
          {{ ui.empty_state('No wallet entries yet.', 'transfer') }}
        {% endif %}
      {% endcall %}
      {% if applications %}
        {% call ui.card('Applications') %}{{ records.application_rows(applications) }}{% endcall %}
      {% endif %}
      {% if not user.is_deleted %}
        {% call ui.card('Name') %}
          {{ ui.action_form(
            url_for('.correct_user_name', user_id=user.id),
            'Correct name',
            name_form,
            'A verified user cannot change their own name. They keep the badge, so check the new name against their NRC.'
              if user.verified else 'This user is not verified, so they can also change their name in the app.',
            'secondary',
          ) }}
        {% endcall %}
      {% endif %}
    </div>
    <div class="stack">
      {% call ui.card('Account') %}
        {{ ui.facts({
          'Roles': user.roles | map('label') | join(', ') or 'None yet',
          'Store': store and store.name,
          'Joined': user.created_at | time,
        }) }}
        <a class="button secondary" href="{{ url_for('admin_orders.list_orders', q=user.id) }}">See their orders</a>
        <a class="button secondary" href="{{ url_for('admin_transfers.list_transfers', q=user.id) }}">See their transfers</a>
        {% if store %}
          <a class="button secondary" href="{{ url_for('admin_products.list_products', q=store.name) }}">See their products</a>
        {% endif %}
      {% endcall %}
      {% if user.withdrawals_blocked_at %}
        {% call ui.card('Withdrawals are blocked') %}
          {{ ui.action_form(
            url_for('.unblock_withdrawals', user_id=user.id),
            'Unblock withdrawals',
            description='A provider contradicted a recorded result. Unblock once the balance is right.',
          ) }}
        {% endcall %}
      {% endif %}

      {% if not user.is_deleted %}
        {% include "admin/user_closure.html" %}
      {% endif %}
    </div>
  </div>
{% endblock %}
