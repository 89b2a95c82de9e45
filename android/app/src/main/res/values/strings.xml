<resources>
    <string name="app_name">Alecrim</string>
</resources>
