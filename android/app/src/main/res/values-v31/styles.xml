<resources>
    <!-- The system splash screen accepts one opaque colour, not a gradient. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground">@color/background_middle</item>
    </style>
</resources>
