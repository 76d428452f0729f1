<resources>
    <color name="accent">#0F5C63</color>
    <color name="icon_background">#0F5C63</color>
    <color name="launch_background">#0F5C63</color>
</resources>
