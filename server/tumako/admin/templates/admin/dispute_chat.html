{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Chat of order {{ order.reference }}{% endblock %}
{% block subtitle %}This view has been written to the audit log.{% endblock %}
{% block status %}
  <a class="button secondary" href="{{ url_for('.show_dispute', dispute_id=dispute.id) }}">Back to the dispute</a>
{% endblock %}

{% block content %}
  <div class="columns">
    {% call ui.card('Messages') %}
      {% for message in messages %}
        <div>
          <strong>{{ message.sender.name or 'Deleted user' }}</strong>
          <small>{{ message.sender_role | label }} · {{ message.created_at | time }}</small>
        </div>
        {% if message.photo_id %}
          <div class="gallery">{{ records.evidence_photo(dispute, message.photo_id, 'Chat photo') }}</div>
        {% endif %}
        {% if message.text or not message.photo_id %}
          <blockquote>{{ message.text or 'Erased with a deleted account.' }}</blockquote>
        {% endif %}
      {% else %}
        {{ ui.empty_state('Nobody wrote in this chat.', 'log') }}
      {% endfor %}
    {% endcall %}

    {% call ui.card('Receipts and handover') %}
      {% set receipts = order.receipts | selectattr('photo_id') | list %}
      {% if receipts or order.handover_photo_id %}
        <div class="gallery">
          {% for receipt in receipts %}
            {% set kind = 'Declared' if receipt.is_declared else 'Till receipt' %}
            {{ records.evidence_photo(dispute, receipt.photo_id, kind ~ ', ' ~ receipt.amount_ngwee | kwacha) }}
          {% endfor %}
          {% if order.handover_photo_id %}
            {{ records.evidence_photo(dispute, order.handover_photo_id, 'Handover') }}
          {% endif %}
        </div>
      {% else %}
        {{ ui.empty_state('This order has no photos.', 'log') }}
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
