<resources>
  <color name="page">#FFFFFF</color>
  <color name="orange">#E4760F</color>
  <color name="accent">#A3540B</color>
</resources>
