{% extends "admin/base.html" %}
{% import "admin/macros.html" as ui %}

{% block title %}Sign in{% endblock %}

{% block body %}
  <main class="dialog stack">
    <div class="brand">{{ ui.logo() }}</div>
    <form class="card stack" method="post">
      <div>
        <h1>Sign in</h1>
        <p class="muted">This console is for Tumako staff.</p>
      </div>
      {{ ui.messages() }}
      {{ ui.csrf_field() }}
      {{ ui.field(form.email, autocomplete='username', autofocus=true) }}
      {{ ui.field(form.password, autocomplete='current-password') }}
      <button class="button primary">Sign in</button>
    </form>
  </main>
{% endblock %}
