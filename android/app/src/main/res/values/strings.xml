<resources>
    <string name="app_name">Temp Contacts</string>
</resources>
