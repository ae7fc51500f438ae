<resources>
    <string name="app_name">Tapri</string>
</resources>
