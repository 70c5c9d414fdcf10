<resources>
  <color name="screen_background">#131313</color>
</resources>
