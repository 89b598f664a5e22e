<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, centered in the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M24,4 A20,20 0 1 1 24,44 A20,20 0 1 1 24,4 Z"
            android:strokeAlpha="0.25"
            android:strokeColor="#03140B"
            android:strokeWidth="5" />
        <path
            android:pathData="M24,4 A20,20 0 1 1 4,24"
            android:strokeColor="#03140B"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M24,14 A6,6 0 1 1 24,26 A6,6 0 1 1 24,14 Z"
            android:fillColor="#03140B" />
        <path
            android:pathData="M22.5,23 h3 l2,10 h-7 z"
            android:fillColor="#03140B"
            android:strokeColor="#03140B"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
