<resources>
    <string name="app_name">Quarteryard</string>
</resources>
