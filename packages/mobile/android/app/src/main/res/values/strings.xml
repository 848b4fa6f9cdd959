<resources>
    <string name="app_name" translatable="false">Vanward</string>
</resources>
