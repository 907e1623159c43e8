<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="@string/mark_path" />
    </group>
</vector>
