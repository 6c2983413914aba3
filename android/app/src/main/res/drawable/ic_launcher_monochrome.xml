<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.05"
        android:scaleY="1.05"
        android:translateX="20.4"
        android:translateY="21.4">
        <path
            android:pathData="M16,21 L30,46 L38.7,30.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M39.25,19 a6.25,6.25 0 1,0 12.5,0 a6.25,6.25 0 1,0 -12.5,0 z" />
    </group>
</vector>
