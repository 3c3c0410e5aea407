<resources>
    <string name="app_name">Bohni</string>
</resources>
