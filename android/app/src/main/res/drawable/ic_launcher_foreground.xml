<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#ffffff"
            android:pathData="@string/mark_path" />
    </group>
</vector>
