{# Summaries of records that appear on several pages. #}
{% import "admin/macros.html" as ui %}

{% macro alert_summary(alert) -%}
  <div class="media">
    <span class="tile {{ 'neutral' if alert.resolved_at else 'danger' }}">{{ ui.icon('alert') }}</span>
    <div>
      <a href="{{ url_for('admin_overview.open_record', record_id=alert.subject_id) }}">{{ alert.kind | label }}</a>
      <small>{{ alert.message }}</small>
    </div>
  </div>
{%- endmacro %}

{% macro application_url(application) -%}
  {{ url_for('admin_applications.show_application', application_id=application.id) }}
{%- endmacro %}

{% macro application_rows(applications) -%}
  {% call(application) ui.rows(applications, ['Applicant', 'For', 'Status']) %}
    <td>{{ ui.person(application.user, application_url(application)) }}</td>
    <td>{{ application.purpose | label }}</td>
    <td>{{ ui.badge(application.status) }}</td>
  {% endcall %}
{%- endmacro %}

{% set transfer_headings = ['Transfer', 'Started', 'Status', 'Amount'] %}

{% macro transfer_cells(transfer) -%}
  <td>
    <a href="{{ url_for('admin_transfers.show_transfer', transfer_id=transfer.id) }}">
      {{- 'Payment' if transfer.order_id is defined else 'Withdrawal' -}}
    </a>
    <small>{{ transfer.provider | label }} · {{ transfer.msisdn | phone }}</small>
  </td>
  <td class="muted">{{ transfer.created_at | time }}</td>
  <td>
    {{ ui.badge(transfer.status) }}
    {{ ui.badge('contradicted', 'danger') if transfer.contradicted_at }}
  </td>
  <td class="amount">{{ transfer.amount_ngwee | kwacha }}</td>
{%- endmacro %}

{% macro transfer_rows(transfers) -%}
  {% call(transfer) ui.rows(transfers, transfer_headings) %}{{ transfer_cells(transfer) }}{% endcall %}
{%- endmacro %}

{% macro entry_amount(entry) -%}
  {{ '−' if entry.kind in ('payment', 'withdrawal') else '+' }}{{ entry.amount_ngwee | kwacha }}
{%- endmacro %}

{% macro user_badges(user) -%}
  {{ ui.badge('verified') if user.verified }}
  {{ ui.badge('suspended') if user.suspended_at }}
  {{ ui.badge('withdrawals_blocked', 'danger') if user.withdrawals_blocked_at }}
  {% if not user.phone %}
    {{ ui.badge('deleted') }}
  {% elif user.deletion_requested_at %}
    {{ ui.badge('deletion_requested', 'warning') }}
  {% endif %}
{%- endmacro %}

{% macro product_badge(product) -%}
  {% if product.deleted_at %}
    {{ ui.badge('deleted') }}
  {% elif product.block_reason %}
    {{ ui.badge('hidden_by_admin', 'danger') }}
  {% elif product.hidden %}
    {{ ui.badge('hidden_by_vendor', 'neutral') }}
  {% else %}
    {{ ui.badge('listed') }}
  {% endif %}
{%- endmacro %}

{% macro order_parties(order) -%}
  {% for party in ('customer', 'vendor', 'shopper', 'courier') if order[party] %}
    {{ ui.person(order[party], caption=party | label) }}
  {% endfor %}
{%- endmacro %}

{% set dispute_headings = ['Problem', 'Reported by', 'Status'] %}

{% macro dispute_cells(dispute) -%}
  <td>
    <a href="{{ url_for('admin_disputes.show_dispute', dispute_id=dispute.id) }}">{{ dispute.reason | label }}</a>
    <small>Order {{ dispute.order.reference }} · {{ dispute.created_at | elapsed }}</small>
  </td>
  <td>{{ ui.person(dispute.reporter, caption=dispute.reporter_role | label) }}</td>
  <td>{{ ui.badge(dispute.status) }}</td>
{%- endmacro %}

{% macro evidence_photo(dispute, media_id, caption) -%}
  {% set url = url_for('admin_disputes.get_evidence_photo', dispute_id=dispute.id, media_id=media_id) %}
  <a href="{{ url }}" target="_blank"><img src="{{ url }}" alt="" loading="lazy"><small>{{ caption }}</small></a>
{%- endmacro %}

{% macro deletion_blockers(blockers) -%}
  {{ ui.facts({
    'Active orders': blockers.active_orders | join(', ', 'reference') or none,
    'Open problem reports': blockers.disputed_orders | join(', ', 'reference') or none,
    'A linked order': 'Not finished' if blockers.has_indirect_order else none,
    'Wallet balance': blockers.available_ngwee | kwacha if blockers.available_ngwee else none,
    'Pending earnings': blockers.pending_ngwee | kwacha if blockers.pending_ngwee else none,
    'A payment or withdrawal': 'Not confirmed' if blockers.has_unresolved_transfer else none,
    'Withdrawals': 'Blocked' if blockers.is_wallet_blocked else none,
  }) }}
{%- endmacro %}
