<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <!-- assets/icon.svg, centred in the visible 72 dp of the adaptive icon. -->
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:pathData="M262,704 L372,340 L512,612 L652,340 L735,615"
            android:strokeWidth="92"
            android:strokeColor="@color/icon_letter"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:fillColor="@color/icon_ball"
            android:pathData="M716,738 a56,56 0 1,0 112,0 a56,56 0 1,0 -112,0 Z" />
    </group>
</vector>
