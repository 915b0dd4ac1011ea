<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="668"
    android:viewportHeight="668">
    <group
        android:translateX="-188"
        android:translateY="-210">
        <path
            android:pathData="M262,704 L372,340 L512,612 L652,340 L735,615"
            android:strokeWidth="92"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M716,738 a56,56 0 1,0 112,0 a56,56 0 1,0 -112,0 Z" />
    </group>
</vector>
