<resources>
    <string name="app_name">Spritefold</string>
</resources>
