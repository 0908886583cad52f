<resources>
    <color name="background_top">#FFF176</color>
    <color name="background_middle">#FFF9C4</color>
    <color name="background_bottom">#FFFFFF</color>
    <color name="ic_launcher_background">#1A1A2E</color>
</resources>
