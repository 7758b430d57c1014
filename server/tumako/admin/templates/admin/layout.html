{# A signed-in page. It fills the blocks `title`, `subtitle`, `status` and `content`. #}
{% extends "admin/base.html" %}
{% import "admin/macros.html" as ui %}

{% block body %}
  <div class="shell">
    <header class="sidebar">
      <a class="brand" href="{{ url_for('admin_overview.show_overview') }}">{{ ui.logo() }}</a>
      <nav aria-label="Sections">
        {% for section in sections %}
          {% set item_count = section.queue and section.queue.count_items() %}
          <a href="{{ url_for(section.endpoint) }}"
             {% if section.endpoint.startswith(request.blueprint ~ '.') %}aria-current="page"{% endif %}>
            {{ ui.icon(section.icon) }}{{ section.label }}
            {% if item_count %}<span class="count">{{ item_count }}</span>{% endif %}
          </a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('admin_sessions.sign_out') }}">
        {{ ui.csrf_field() }}
        <span class="avatar" aria-hidden="true">{{ admin_session.admin.name | initials }}</span>
        <span>
          <strong>{{ admin_session.admin.name }}</strong>
          <button class="link">Sign out</button>
        </span>
      </form>
    </header>
    <main class="stack">
      <div class="page-heading">
        <div>
          <h1>{{ self.title() }}</h1>
          <p class="muted">{% block subtitle %}{% endblock %}</p>
        </div>
        <div class="badges">{% block status %}{% endblock %}</div>
      </div>
      {{ ui.messages() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
