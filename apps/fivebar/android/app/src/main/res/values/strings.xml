<resources>
  <string name="app_name">Fivebar</string>
</resources>
