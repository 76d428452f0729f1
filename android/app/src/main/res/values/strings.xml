<resources>
    <string name="app_name">Evenside</string>
</resources>
