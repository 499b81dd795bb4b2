<resources>
    <string name="app_name">翻个身</string>
</resources>
