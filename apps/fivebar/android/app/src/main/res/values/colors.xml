<resources>
  <color name="accent">#02314E</color>
  <color name="background">#EAF2F7</color>
  <color name="logo_background">#032338</color>
</resources>
