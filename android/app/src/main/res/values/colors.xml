<resources>
    <color name="ground">#1a0f1f</color>
    <color name="accent">#ffb74a</color>
</resources>
