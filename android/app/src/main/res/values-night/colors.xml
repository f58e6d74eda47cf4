<resources>
    <color name="app_background">#0B0F19</color>
    <color name="app_accent">#E5484D</color>
</resources>
