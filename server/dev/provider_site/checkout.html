{% extends 'base.html' %}
{% block title %}Checkout{% endblock %}
{% block content %}
<h1><small>Pay {{ charge.description }}</small>{{ total }}</h1>
<form method="post">
  {% if is_card_unknown %}
  <p class="error" role="alert">Use one of the test cards below.</p>
  {% elif charge.was_declined %}
  <p class="error" role="alert">Your card was declined. Try another card.</p>
  {% endif %}
  <label>Card number
    <input name="card_number" inputmode="numeric" autocomplete="off" value="4242 4242 4242 4242" required>
  </label>
  <div class="pair">
    <label>Expiry <input inputmode="numeric" autocomplete="off" value="12 / 34" required></label>
    <label>Security code <input inputmode="numeric" autocomplete="off" value="123" required></label>
  </div>
  <button class="primary">Pay {{ total }}</button>
</form>
<form method="post" class="options">
  <h2>Or use a test card</h2>
  <button name="card_number" value="4242424242424242">Succeeds <code>4242 4242 4242 4242</code></button>
  <button name="card_number" value="4000000000000002">Declines <code>4000 0000 0000 0002</code></button>
  <button name="card_number" value="4000000000000077">Confirms late <code>4000 0000 0000 0077</code></button>
</form>
<a href="{{ charge.return_url }}">Back to {{ charge.description }}</a>
{% endblock %}
