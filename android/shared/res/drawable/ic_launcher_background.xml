<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <path
        android:fillColor="@color/icon_pitch"
        android:pathData="M0,0 h1536 v1536 H0 Z" />
    <path
        android:fillColor="@color/icon_stripe"
        android:pathData="M0,0 h51 v1536 H0 Z M256,0 h205 v1536 H256 Z M666,0 h204 v1536 H666 Z M1075,0 h205 v1536 H1075 Z M1485,0 h51 v1536 H1485 Z" />
</vector>
