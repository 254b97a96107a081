<resources>
  <color name="icon_background">#2E7D32</color>
</resources>
