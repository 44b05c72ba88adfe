<resources>
    <color name="brand_navy">#152D5E</color>
    <color name="brand_blue">#2563EB</color>
    <color name="window_background">#F5F6FA</color>
</resources>
