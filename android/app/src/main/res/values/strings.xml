<resources>
    <string name="app_name">Kotoba Note</string>
</resources>
