<resources>
    <color name="app_background">#F4F5F0</color>
    <color name="app_primary">#2C6B2F</color>
    <color name="ic_launcher_background">#2C6B2F</color>
</resources>
