{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true">
    <use href="{{ url_for('admin_assets.static', filename='icons.svg') }}#{{ name }}"/>
  </svg>
{%- endmacro %}

{% macro logo() -%}
  <span class="logo">{{ icon('bag') }}</span>Tumako
{%- endmacro %}

{% macro badge(identifier, tone=none) -%}
  <span class="badge {{ tone or identifier | tone }}">{{ identifier | label }}</span>
{%- endmacro %}

{% macro banner(message, tone='warning', title=none) -%}
  <div class="banner {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon('check' if tone == 'success' else 'alert') }}
    <p>{% if title %}<strong>{{ title }}</strong>{% endif %}<span>{{ message }}</span></p>
  </div>
{%- endmacro %}

{% macro messages() -%}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    {{ banner(message, tone) }}
  {% endfor %}
  {% if g.action_error %}{{ banner(g.action_error, 'danger') }}{% endif %}
{%- endmacro %}

{% macro empty_state(message, icon_name='check') -%}
  <div class="empty"><span class="tile accent">{{ icon(icon_name) }}</span>{{ message }}</div>
{%- endmacro %}

{% macro card(title) -%}
  <section class="card stack">
    <h2>{{ title }}</h2>
    {{ caller() }}
  </section>
{%- endmacro %}

{# A list of labelled values. A value that is none is left out. #}
{% macro facts(values_by_label) -%}
  <dl class="facts">
    {% for label, value in values_by_label.items() if value is not none %}
      <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
{%- endmacro %}

{# Links to the user's page unless `url` is given. #}
{% macro person(user, url=none, caption=none) -%}
  <div class="media">
    <span class="avatar" aria-hidden="true">{{ user.name | initials }}</span>
    <div>
      <a href="{{ url or url_for('admin_users.show_user', user_id=user.id) }}">{{ user.name or ('Deleted user' if user.is_deleted else 'Unnamed user') }}</a>
      <small>{% if caption %}{{ caption }} · {% endif %}{{ user.phone | phone }}</small>
    </div>
  </div>
{%- endmacro %}

{# Rows without paging. The caller renders the cells of one row. #}
{% macro rows(items, headings) -%}
  {% set render_cells = caller %}
  <table>
    <thead>
      <tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for item in items %}<tr>{{ render_cells(item) }}</tr>{% endfor %}
    </tbody>
  </table>
{%- endmacro %}

{# A `Listing` with its tabs, search box and pager. The caller renders the cells of one row. #}
{% macro table(listing, headings, search_label, empty_message) -%}
  {% set render_cells = caller %}
  {% set page = listing.page %}
  {% set search_text = listing.search_text or none %}
  <div class="toolbar">
    <nav class="tabs" aria-label="Filter">
      {% for tab in listing.tabs %}
        <a href="{{ url_for(request.endpoint, tab=tab, q=search_text) }}"
           {% if tab == listing.tab %}aria-current="true"{% endif %}>{{ tab | label }}</a>
      {% endfor %}
    </nav>
    <form class="search" role="search">
      {% if listing.tab %}<input type="hidden" name="tab" value="{{ listing.tab }}">{% endif %}
      <input type="search" name="q" value="{{ listing.search_text }}"
             aria-label="{{ search_label }}" placeholder="{{ search_label }}">
      <button class="button secondary" aria-label="Search">{{ icon('search') }}</button>
    </form>
  </div>
  <section class="card">
    {% if page.items %}
      {% call(item) rows(page.items, headings) %}{{ render_cells(item) }}{% endcall %}
    {% elif page.total %}
      {{ empty_state('This page is past the end of the list.', 'log') }}
    {% elif search_text %}
      {{ empty_state('Nothing here matches “' ~ search_text ~ '”.', 'search') }}
    {% else %}
      {{ empty_state(empty_message) }}
    {% endif %}
  </section>
  {% if page.total %}
    <nav class="pager" aria-label="Pages">
      <span class="muted">{{ page.first }}–{{ page.last }} of {{ page.total }}</span>
      {% if page.has_prev %}
        <a class="button secondary" rel="prev"
           href="{{ url_for(request.endpoint, tab=listing.tab, q=search_text, page=[page.prev_num, page.pages] | min) }}">Previous</a>
      {% endif %}
      {% if page.has_next %}
        <a class="button secondary" rel="next"
           href="{{ url_for(request.endpoint, tab=listing.tab, q=search_text, page=page.next_num) }}">Next</a>
      {% endif %}
    </nav>
  {% endif %}
{%- endmacro %}

{% macro csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro field(form_field) -%}
  {% set message_id = form_field.id ~ '-message' %}
  <div class="field">
    {% if form_field.type == 'RadioField' %}
      <fieldset aria-describedby="{{ message_id }}">
        <legend>{{ form_field.label.text }}</legend>
        {% for option in form_field %}
          <label class="option">{{ option(required=true) }}{{ option.label.text }}</label>
        {% endfor %}
      </fieldset>
    {% else %}
      {{ form_field.label }}
      {{ form_field(aria_describedby=message_id, aria_invalid='true' if form_field.errors else 'false', **kwargs) }}
    {% endif %}
    {% if form_field.errors %}
      <small id="{{ message_id }}" class="error" role="alert">{{ form_field.errors[0] }}</small>
    {% else %}
      <small id="{{ message_id }}">{{ form_field.description }}</small>
    {% endif %}
  </div>
{%- endmacro %}

{% macro action_form(url, button_label, form=none, description=none, variant='primary') -%}
  <form class="stack" method="post" action="{{ url }}">
    {{ csrf_field() }}
    {% if description %}<p class="muted">{{ description }}</p>{% endif %}
    {% for form_field in form or () %}{{ field(form_field) }}{% endfor %}
    <button class="button {{ variant }}">{{ button_label }}</button>
  </form>
{%- endmacro %}

{# An action that cannot be undone. Its form stays folded until `summary` is pressed. #}
{% macro confirmed_action(summary, url, button_label, form=none, description=none) -%}
  <details {{ 'open' if request.path == url }}>
    <summary>{{ summary }}{{ icon('chevron') }}</summary>
    {{ action_form(url, button_label, form, description, 'destructive') }}
  </details>
{%- endmacro %}
