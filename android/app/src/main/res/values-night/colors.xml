<resources>
    <color name="window_background">#0B1320</color>
</resources>
