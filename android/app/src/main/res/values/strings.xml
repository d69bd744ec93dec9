<resources>
    <string name="app_name">Kotoba</string>
</resources>
