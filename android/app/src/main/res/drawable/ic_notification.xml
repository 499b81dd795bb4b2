<!-- The mark in white, as notifications and the watch face want it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11.6,7 A5,5 0 1 0 17,12.4 A3.9,3.9 0 0 1 11.6,7 Z" />
    <path
        android:pathData="M21.4,13.7 A9.5,9.5 0 1 1 19.8,6.6 M20.2,2.9 L20,6.9 L16,6.6"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
