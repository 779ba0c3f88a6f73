<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M43,15h14a4,4 0,0 1,0 8h-14a4,4 0,0 1,0 -8zM46,20h8v12h-8zM13,70a3,3 0,0 1,-3 -3a40,38 0,0 1,80 0a3,3 0,0 1,-3 3zM7.5,75h85a4.5,4.5 0,0 1,0 9h-85a4.5,4.5 0,0 1,0 -9z" />
</vector>
