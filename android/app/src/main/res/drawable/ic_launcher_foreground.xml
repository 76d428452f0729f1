<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="260"
    android:viewportHeight="260">
    <path
        android:fillAlpha="1"
        android:fillColor="#7FD1CB"
        android:fillType="evenOdd"
        android:pathData="M60,130a22.5,22.5 0 1,0 45,0a22.5,22.5 0 1,0 -45,0zM65,130a17.5,17.5 0 1,0 35,0a17.5,17.5 0 1,0 -35,0z" />
    <path
        android:fillAlpha="0.5"
        android:fillColor="#7FD1CB"
        android:fillType="evenOdd"
        android:pathData="M114.3,130a3.2,3.2 0 1,0 6.4,0a3.2,3.2 0 1,0 -6.4,0z" />
    <path
        android:fillAlpha="0.75"
        android:fillColor="#7FD1CB"
        android:fillType="evenOdd"
        android:pathData="M125.9,130a4.1,4.1 0 1,0 8.2,0a4.1,4.1 0 1,0 -8.2,0z" />
    <path
        android:fillAlpha="1"
        android:fillColor="#7FD1CB"
        android:fillType="evenOdd"
        android:pathData="M138.5,130a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
    <path
        android:fillAlpha="1"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M155,130a22.5,22.5 0 1,0 45,0a22.5,22.5 0 1,0 -45,0z" />
</vector>
