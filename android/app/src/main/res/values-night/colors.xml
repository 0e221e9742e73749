<resources>
  <color name="splashscreen_background">#121824</color>
</resources>