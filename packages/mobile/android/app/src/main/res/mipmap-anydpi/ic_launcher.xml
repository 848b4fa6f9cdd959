<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/mark"
    android:inset="2dp" />
