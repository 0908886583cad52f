<?xml version="1.0" encoding="utf-8"?>
<!-- Matches src/screens/StartupScreen.tsx. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="270"
                android:startColor="@color/background_top"
                android:centerColor="@color/background_middle"
                android:centerY="0.3"
                android:endColor="@color/background_bottom" />
        </shape>
    </item>
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
