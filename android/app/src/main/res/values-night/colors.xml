<resources>
    <color name="accent">#7FD1CB</color>
    <color name="launch_background">#12383D</color>
</resources>
