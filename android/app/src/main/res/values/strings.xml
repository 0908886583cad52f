<resources>
    <string name="app_name">Chalkdeck</string>
</resources>
