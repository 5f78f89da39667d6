<resources>
  <string name="app_name" translatable="false">Khanak</string>
</resources>
