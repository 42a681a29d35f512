<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      body { margin: 0; background: #fafafa; color: #111; font: 15px/1.5 system-ui, sans-serif; }
      main { max-width: 380px; margin: 0 auto; padding: 48px 20px; }
      mark { padding: 4px 8px; border-radius: 6px; background: #fff1d6; color: #8a5200; font-size: 11px; font-weight: 700; text-transform: uppercase; }
      h1 { margin: 20px 0 0; color: #636363; font-size: 17px; font-weight: 500; overflow-wrap: anywhere; }
      .price { margin: 0 0 20px; font-size: 40px; font-weight: 700; }
      .card { padding: 56px 20px 20px; border-radius: 18px; background: #111; color: #f5f5f5; font: 18px/2 ui-monospace, monospace; }
      form { display: grid; gap: 8px; margin-top: 24px; }
      button { min-height: 52px; border: 0; border-radius: 999px; background: #ececec; color: inherit; font: inherit; font-weight: 700; cursor: pointer; }
      button[value='pay'] { background: #ff7a33; }
      footer { margin-top: 20px; color: #636363; font-size: 13px; }
    </style>
  </head>
  <body>
    <main>
      <mark>Test checkout</mark>
      {% if checkout %}
      <h1>{{ checkout.description }}</h1>
      <p class="price">{{ checkout.price_text }}</p>
      <div class="card">4242 4242 4242 4242<br /><small>TEST CARD</small></div>
      <form method="post">
        <button name="outcome" value="pay">Pay</button>
        <button name="outcome" value="decline">Decline the payment</button>
        <button name="outcome" value="expire">Let the checkout expire</button>
      </form>
      <footer>No money moves. Each button sends a signed event to the server’s webhook.</footer>
      {% else %}
      <h1>This checkout is no longer open. Go back to the app.</h1>
      {% endif %}
    </main>
  </body>
</html>
