<resources>
    <string name="app_name">Spinney</string>
</resources>
