<resources>
    <string name="app_name">Kiekuit</string>
</resources>
