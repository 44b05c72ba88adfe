<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="14" android:translateY="14">
        <path
            android:pathData="M8,15h8v14h10v-9h7"
            android:strokeColor="#152D5E"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#2563EB"
            android:pathData="M30.5,20a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0z" />
    </group>
</vector>
