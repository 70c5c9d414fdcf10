<resources>
    <string name="app_name">Chiaro</string>
</resources>
