<resources>
    <string name="app_name" translatable="false">Zonebell</string>
</resources>
