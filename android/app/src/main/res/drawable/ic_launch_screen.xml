<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="@color/brand"
            android:pathData="M16,0 h32 a16,16 0 0,1 16,16 v32 a16,16 0 0,1 -16,16 h-32 a16,16 0 0,1 -16,-16 v-32 a16,16 0 0,1 16,-16 z" />
        <path
            android:pathData="M16,21 L30,46 L44,21"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="@color/brand"
            android:pathData="M36.75,19 a8.75,8.75 0 1,0 17.5,0 a8.75,8.75 0 1,0 -17.5,0 z" />
        <path
            android:fillColor="@color/brand_accent"
            android:pathData="M39.25,19 a6.25,6.25 0 1,0 12.5,0 a6.25,6.25 0 1,0 -12.5,0 z" />
    </group>
</vector>
