<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#EAF2FF" android:pathData="M54,54 L75,54 A21,21 0 1,0 54,75 Z" />
    <path android:fillColor="#FF6A13" android:pathData="M56.5,56.5 H75 V75 H56.5 Z" />
</vector>
