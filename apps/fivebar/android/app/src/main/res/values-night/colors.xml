<resources>
  <color name="accent">#BCD9EA</color>
  <color name="background">#032338</color>
</resources>
