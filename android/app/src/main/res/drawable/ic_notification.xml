<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-4" android:translateY="-4">
        <path
            android:pathData="M8,15h8v14h10v-9h7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M30.5,20a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0z" />
    </group>
</vector>
