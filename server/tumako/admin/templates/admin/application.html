{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% set flag_explanations = {
  'duplicate_nrc': 'Real people can share a number. Compare the photos with the related application below.',
  'foreign_nrc': 'A last digit of 2 or 3 belongs to a resident foreigner. Check it against the card.',
  'previously_rejected': 'Check that the reason for the earlier rejection has been put right.',
} %}

{% block title %}{{ application.user.name or 'Unnamed user' }}{% endblock %}
{% block subtitle %}{{ application.purpose | label }} application. Your view of it is logged.{% endblock %}
{% block status %}{{ ui.badge(application.status) }}{% endblock %}

{% block content %}
  {% for flag in flags %}{{ ui.banner(flag_explanations[flag], title=flag | label) }}{% endfor %}

  <section class="card photos" aria-label="Photos">
    {% for photo_name, media_id in photo_ids.items() %}
      {% set photo_url = url_for('.get_identity_photo', application_id=application.id, photo_name=photo_name) %}
      <figure>
        {% if media_id %}
          <a href="{{ photo_url }}" target="_blank" title="Open at full size">
            <img src="{{ photo_url }}" alt="{{ photo_name | label }}">
          </a>
        {% else %}
          {{ ui.empty_state('No photo', 'identity') }}
        {% endif %}
        <figcaption>{{ photo_name | label }}</figcaption>
      </figure>
    {% endfor %}
  </section>

  <div class="columns">
    <div class="stack">
      {% call ui.card('Compare with the card') %}
        {{ ui.person(application.user) }}
        {{ ui.facts({
          'NRC number': application.nrc_number,
          'Date of birth': application.dob and '%s (age %d)' | format(application.dob | date, age),
          'Assessment': application.quiz_score and '%d out of %d' | format(application.quiz_score, question_count),
          'Android phone': 'Confirmed' if application.purpose == 'shopper' else none,
          'Identity': 'Already verified' if application.user.verified and application.status == 'submitted' else none,
          'Sent': application.submitted_at and application.submitted_at | time,
        }) }}
      {% endcall %}
      {% if related_applications %}
        {% call ui.card('Related applications') %}{{ records.application_rows(related_applications) }}{% endcall %}
      {% endif %}
    </div>
    {% call ui.card('Decision') %}
      {% if application.status == 'submitted' %}
        {{ ui.action_form(
          url_for('.approve_application', application_id=application.id),
          'Approve',
          description='Approve if the selfie matches the card, and the name, number and date of birth agree.',
        ) }}
        {{ ui.confirmed_action(
          'Reject with a note',
          url_for('.reject_application', application_id=application.id),
          'Reject application',
          rejection_form,
          'The applicant must wait %d days to apply again.' | format(reapply_delay_days),
        ) }}
      {% else %}
        {{ ui.facts({application.status | label: application.reviewed_at | time}) }}
        {% if application.review_note %}<blockquote>{{ application.review_note }}</blockquote>{% endif %}
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
