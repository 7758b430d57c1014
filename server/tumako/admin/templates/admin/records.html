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
