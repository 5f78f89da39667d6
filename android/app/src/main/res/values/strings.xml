<resources>
    <string name="app_name">Khanak</string>
</resources>
