{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}{{ product.name }}{% endblock %}
{% block subtitle %}{{ product.store.name }}{% endblock %}
{% block status %}{{ records.product_badge(product) }}{% endblock %}

{% block content %}
  <div class="columns">
    {% call ui.card('Listing') %}
      <div class="gallery">
        {% for photo_url in product.photo_urls if not product.deleted_at %}
          <a href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="Photo {{ loop.index }}"></a>
        {% endfor %}
      </div>
      {% if product.description %}<blockquote>{{ product.description }}</blockquote>{% endif %}
      {{ ui.facts({
        'Price': product.price_ngwee | kwacha,
        'Stock': product.stock,
        'Commission': '%g%%' | format(product.commission_pct),
        'Added': product.created_at | time,
      }) }}
    {% endcall %}
    <div class="stack">
      {% call ui.card('Vendor') %}{{ ui.person(product.store.vendor) }}{% endcall %}
      {% call ui.card('Actions') %}
        {% if product.block_reason %}
          <blockquote><small>Why it is hidden</small>{{ product.block_reason }}</blockquote>
          {{ ui.action_form(url_for('.restore_product', product_id=product.id), 'Restore product') }}
        {% else %}
          {{ ui.confirmed_action(
            'Hide this product',
            url_for('.hide_product', product_id=product.id),
            'Hide product',
            block_form,
            'Customers can no longer find or buy it. Only an admin can restore it.',
          ) }}
        {% endif %}
      {% endcall %}
    </div>
  </div>
{% endblock %}
