<resources>
    <color name="background_top">#121212</color>
    <color name="background_middle">#121212</color>
    <color name="background_bottom">#121212</color>
</resources>
