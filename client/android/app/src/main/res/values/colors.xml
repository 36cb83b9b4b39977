<resources>
    <color name="app_accent">#B8402A</color>
    <color name="app_background">#F5F0E8</color>
    <color name="icon_background">#F5F0E8</color>
</resources>
