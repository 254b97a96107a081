<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path
    android:pathData="M5,3 H19 M5,21 H19 M7,3 V6 L17,18 V21 M17,3 V6 L7,18 V21"
    android:strokeColor="#FFFFFF" android:strokeWidth="2.5"
    android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
