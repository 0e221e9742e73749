<resources>
  <color name="splashscreen_background">#FAF6EE</color>
  <color name="iconBackground">#8DBDF5</color>
  <color name="colorPrimary">#1D5BA6</color>
</resources>