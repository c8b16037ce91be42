{% macro render_field(name, label, error, attributes) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" value="{{ request.form[name] }}" required
  {{- attributes | xmlattr }}
  {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %} />
{% if error %}<p id="{{ name }}-error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}
