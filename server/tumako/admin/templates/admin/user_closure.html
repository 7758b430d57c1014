{# The suspension and deletion cards of a user's page. #}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% call ui.card('Data deletion') %}
  {% if deletion %}
    <p class="muted">
      Requested {{ deletion.requested_at | time }}.
      {{ 'It completes within a minute.' if deletion.blockers.is_empty else 'It completes by itself once these are cleared.' }}
    </p>
    {{ records.deletion_blockers(deletion.blockers) }}
    {% if deletion.is_cancellable %}
      {{ ui.action_form(url_for('.cancel_deletion', user_id=user.id), 'Cancel the request', variant='secondary') }}
    {% endif %}
  {% else %}
    {{ ui.confirmed_action(
      'Request deletion for this user',
      url_for('.request_deletion', user_id=user.id),
      'Request deletion',
      description='Only when the user has asked you to. If nothing blocks it, their data is erased at once and their number can register again.',
    ) }}
  {% endif %}
{% endcall %}

{% call ui.card('Suspension') %}
  {% if user.suspended_at %}
    <small>Since {{ user.suspended_at | time }}</small>
    <blockquote>{{ user.suspension_note }}</blockquote>
    {{ ui.action_form(url_for('.reinstate_user', user_id=user.id), 'Lift the suspension', variant='secondary') }}
  {% else %}
    {{ ui.confirmed_action(
      'Suspend this user',
      url_for('.suspend_user', user_id=user.id),
      'Suspend',
      suspension_form,
      'They are signed out, their store is paused and their unstarted jobs are released. Their other active orders raise alerts. Any deletion request is cancelled.',
    ) }}
  {% endif %}
{% endcall %}
