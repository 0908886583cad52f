<resources>
    <string name="app_name">초크덱</string>
</resources>
