<resources>

    <style name="Theme.Sidelong" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- The system swipe closes the whole activity. The app's own goes back one screen. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>

    <style name="Theme.Sidelong.Splash" parent="Theme.SplashScreen">
        <item name="android:windowSwipeToDismiss">false</item>
        <item name="postSplashScreenTheme">@style/Theme.Sidelong</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>
