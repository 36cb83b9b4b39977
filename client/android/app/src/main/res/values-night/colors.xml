<resources>
    <color name="app_accent">#F0866B</color>
    <color name="app_background">#1E1B18</color>
</resources>
