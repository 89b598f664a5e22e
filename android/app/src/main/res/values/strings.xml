<resources>
    <string name="app_name">Kalit</string>
</resources>
