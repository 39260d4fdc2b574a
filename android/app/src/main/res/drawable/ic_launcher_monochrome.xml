<?xml version="1.0" encoding="utf-8"?>
<!-- Android tints this layer, so the bubbles in the liquid are holes. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.42"
        android:scaleY="0.42"
        android:translateX="33"
        android:translateY="27.12">
        <group>
            <clip-path android:pathData="M37 16V50L8 104Q3 116 16 116H84Q97 116 92 104L63 50V16Z" />
            <path
                android:pathData="M0 63.4q25 -7 50 0t50 0V120H0ZM32.5 96a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0M53.5 84a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0M63 101a3 3 0 1 0 6 0a3 3 0 1 0 -6 0M46.8 72a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0"
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd" />
        </group>
        <path
            android:pathData="M44 44a3 3 0 1 0 6 0a3 3 0 1 0 -6 0M51.8 29a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0M53.8 5a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M37 16V50L8 104Q3 116 16 116H84Q97 116 92 104L63 50V16M31 16H69"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
