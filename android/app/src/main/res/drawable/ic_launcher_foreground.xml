<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="176"
    android:viewportHeight="176">
    <group
        android:translateX="44"
        android:translateY="41">
        <path
            android:pathData="M36,6 c5,6 -5,10 0,17 M52,6 c5,6 -5,10 0,17"
            android:strokeColor="#ff7aa8"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M21,32 h46 l-6,42 H39 L25,84 l2,-12 z"
            android:strokeColor="@color/accent"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <!-- The dots are holes, so that they show in a one-colour themed icon too. -->
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M21,32 h46 l-6,42 H39 L25,84 l2,-12 z M30.6,52 a3.4,3.4 0 1 0 6.8,0 a3.4,3.4 0 1 0 -6.8,0 z M40.6,52 a3.4,3.4 0 1 0 6.8,0 a3.4,3.4 0 1 0 -6.8,0 z M50.6,52 a3.4,3.4 0 1 0 6.8,0 a3.4,3.4 0 1 0 -6.8,0 z" />
    </group>
</vector>
