<resources>
    <string name="app_name">Vanward</string>
</resources>
