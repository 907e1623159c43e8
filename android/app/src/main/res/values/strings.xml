<resources>
    <string name="app_name">Limpida</string>
</resources>
