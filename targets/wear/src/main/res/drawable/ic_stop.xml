<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path
    android:pathData="M8,2.5 H16 L21.5,8 V16 L16,21.5 H8 L2.5,16 V8 Z M8,12 H16"
    android:strokeColor="#FFFFFF" android:strokeWidth="2.5"
    android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
