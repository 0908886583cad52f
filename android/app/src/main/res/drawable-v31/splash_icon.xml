<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws this at 288 dp, which leaves 96 dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="33.33%" />
