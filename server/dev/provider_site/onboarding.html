{% extends 'base.html' %}
{% block title %}Set up payouts{% endblock %}
{% block content %}
<h1><small>{{ account.business_name }}</small>Set up payouts</h1>
<form method="post">
  <label>Account holder <input autocomplete="off" value="{{ account.business_name }}" required></label>
  <div class="pair">
    <label>Routing number <input inputmode="numeric" autocomplete="off" value="110000000" required></label>
    <label>Account number <input inputmode="numeric" autocomplete="off" value="000123456789" required></label>
  </div>
  <label>Result to simulate
    <select name="outcome">
      <option value="approved">Approved at once</option>
      <option value="review">In review, approved after 2 minutes</option>
      <option value="rejected">Rejected</option>
      <option value="closed_bank">Approved, but the bank returns payouts</option>
    </select>
  </label>
  <button class="primary">Submit</button>
</form>
<a href="{{ account.return_url }}">Finish later</a>
{% endblock %}
