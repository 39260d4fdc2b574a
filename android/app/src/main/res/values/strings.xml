<resources>
    <string name="app_name">Limewater</string>
</resources>
