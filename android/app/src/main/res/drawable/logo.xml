<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,0h20a12,12 0,0 1,12 12v20a12,12 0,0 1,-12 12h-20a12,12 0,0 1,-12 -12v-20a12,12 0,0 1,12 -12z" />
    <path
        android:pathData="M8,15h8v14h10v-9h7"
        android:strokeColor="#152D5E"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
    <path
        android:fillColor="#2563EB"
        android:pathData="M30.5,20a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0z" />
</vector>
