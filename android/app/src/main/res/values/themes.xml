<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Khanak" parent="Theme.AppCompat.NoActionBar">
    <item name="android:windowBackground">@color/page</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="colorAccent">@color/accent</item>
  </style>

  <style name="Theme.Khanak.Splash" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@color/page</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
    <item name="postSplashScreenTheme">@style/Theme.Khanak</item>
    <item name="android:windowLightStatusBar">false</item>
  </style>
</resources>
