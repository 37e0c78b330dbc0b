<resources>
    <string name="app_name">Leadout</string>
</resources>
