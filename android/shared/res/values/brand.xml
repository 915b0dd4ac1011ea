<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Mezzala</string>

    <color name="icon_pitch">#064E3B</color>
    <color name="icon_stripe">#065F46</color>
    <color name="icon_letter">#F8FAFC</color>
    <color name="icon_ball">#FDE047</color>
</resources>
