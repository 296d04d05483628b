<div class="card">
  <p>{{ translate("deletion.subscription") }}</p>
  <div class="links">
    <a href="https://apps.apple.com/account/subscriptions">App Store</a>
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>
  </div>
</div>
