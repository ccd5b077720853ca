<resources>
    <color name="app_background">#101612</color>
    <color name="app_primary">#A6D05A</color>
</resources>
