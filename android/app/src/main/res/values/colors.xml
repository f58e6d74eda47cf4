<resources>
    <color name="app_background">#F0F4F7</color>
    <color name="app_accent">#B20000</color>
</resources>
