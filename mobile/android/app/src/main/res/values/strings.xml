<resources>
    <string name="app_name">Mendway</string>
</resources>
