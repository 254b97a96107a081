<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path
    android:pathData="M4,13 L9.5,18.5 L20,6"
    android:strokeColor="#FFFFFF" android:strokeWidth="2.5"
    android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
