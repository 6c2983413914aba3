<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.52"
        android:scaleY="0.52"
        android:translateX="-4.7"
        android:translateY="-4.2">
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
