<resources>
    <string name="app_name">Dutyline</string>
</resources>
