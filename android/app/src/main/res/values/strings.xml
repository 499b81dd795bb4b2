<resources>
    <string name="app_name">Sidelong</string>
</resources>
