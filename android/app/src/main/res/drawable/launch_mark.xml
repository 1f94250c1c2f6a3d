<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group
        android:translateX="44"
        android:translateY="44">
        <path
            android:fillColor="@color/accent"
            android:pathData="M6 0h32a6 6 0 0 1 6 6v32a6 6 0 0 1 -6 6h-32a6 6 0 0 1 -6 -6v-32a6 6 0 0 1 6 -6Z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="@string/mark_path" />
    </group>
</vector>
