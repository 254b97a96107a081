<resources>
  <style name="AppTheme" parent="@android:style/Theme.DeviceDefault" />

  <style name="SplashTheme" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
    <item name="postSplashScreenTheme">@style/AppTheme</item>
  </style>
</resources>
