<resources>
    <string name="app_name">TempContacts</string>
</resources>
