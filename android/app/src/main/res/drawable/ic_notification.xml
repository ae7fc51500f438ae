<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="88"
    android:viewportHeight="88">
    <path
        android:pathData="M36,6 c5,6 -5,10 0,17 M52,6 c5,6 -5,10 0,17"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M21,32 h46 l-6,42 H39 L25,84 l2,-12 z"
        android:strokeColor="#ffffff"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
