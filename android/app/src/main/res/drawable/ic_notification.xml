<?xml version="1.0" encoding="utf-8"?>
<!-- The small icon of the reminder. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.19"
        android:scaleY="0.19"
        android:translateX="2.5"
        android:translateY="-0.54">
        <group>
            <clip-path android:pathData="M37 16V50L8 104Q3 116 16 116H84Q97 116 92 104L63 50V16Z" />
            <path
                android:pathData="M0 72H100V120H0ZM30 97a8 8 0 1 0 16 0a8 8 0 1 0 -16 0M54 88a6 6 0 1 0 12 0a6 6 0 1 0 -12 0"
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd" />
        </group>
        <path
            android:pathData="M37 16V50L8 104Q3 116 16 116H84Q97 116 92 104L63 50V16M28 16H72"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="10"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
