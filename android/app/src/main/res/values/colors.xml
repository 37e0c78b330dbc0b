<resources>
    <color name="launch_background">#0B0C10</color>
</resources>
