{% macro render_icon(name) -%}
  {% set paths = {
    "arrow": "M5 12h14M12 5l7 7-7 7",
    "bag": "M4 7l2.5-4h11L20 7v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2zM4 7h16M8.5 11a3.5 3.5 0 0 0 7 0",
    "clock": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 6v6l4 2",
    "download": "M12 3v12M7 10l5 5 5-5M5 20h14",
    "search": "M11 3a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM21 21l-4.3-4.3",
  } -%}
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}
