<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Mezzala" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="Theme.Mezzala.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/icon_pitch</item>
        <item name="postSplashScreenTheme">@style/Theme.Mezzala</item>
    </style>
</resources>
