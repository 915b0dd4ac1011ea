<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- The phone looks for this capability to tell whether the watch app is installed. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>mezzala_watch</item>
    </string-array>
</resources>
