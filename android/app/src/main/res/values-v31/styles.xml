<resources>

    <!-- Android 12 and later draw the app icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand_navy</item>
    </style>

</resources>
