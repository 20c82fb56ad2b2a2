<resources>
  <color name="page">#2A2A2A</color>
  <color name="accent">#FF9500</color>
</resources>
