<resources>
    <string name="app_name">Sprueline</string>
</resources>
