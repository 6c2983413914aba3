<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Testpay</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/dev/provider.css">
</head>
<body>
  <header><strong>Testpay</strong><span class="tag">Test mode</span></header>
  <main>{% block content %}{% endblock %}</main>
  <footer>A stand-in for a card processor. No money moves.</footer>
</body>
</html>
