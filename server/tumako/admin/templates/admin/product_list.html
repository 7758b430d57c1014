{% extends "admin/layout.html" %}
{% import "admin/macros.html" as ui %}
{% import "admin/records.html" as records %}

{% block title %}Products{% endblock %}
{% block subtitle %}What every store sells, newest first.{% endblock %}

{% block content %}
  {% call(product) ui.table(listing, ['Product', 'Status', 'Stock', 'Price'], 'Product or store name', 'No products here.') %}
    <td>
      <div class="media">
        <img class="tile" src="{{ product.photo_url }}?size=thumbnail" alt="" loading="lazy">
        <div>
          <a href="{{ url_for('.show_product', product_id=product.id) }}">{{ product.name }}</a>
          <small>{{ product.store.name }}</small>
        </div>
      </div>
    </td>
    <td>{{ records.product_badge(product) }}</td>
    <td class="muted">{{ product.stock }} in stock</td>
    <td class="amount">{{ product.price_ngwee | kwacha }}</td>
  {% endcall %}
{% endblock %}
