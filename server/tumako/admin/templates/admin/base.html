<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {% block site_name %}Tumako console{% endblock %}</title>
    <link rel="icon" href="{{ url_for('admin_assets.static', filename='favicon.svg') }}">
    {% for name in ('theme', 'layout', 'components', 'forms') %}
      <link rel="stylesheet" href="{{ url_for('admin_assets.static', filename=name ~ '.css') }}">
    {% endfor %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
