<resources>
    <string name="app_name">Mezzala</string>
</resources>
