<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M13,47V38a8,8 0,0 1,16 0v9V31a9.5,9.5 0,0 1,19 0v16"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6.5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M46.5,14a4.5,4.5 0,1 0,9 0a4.5,4.5 0,1 0,-9 0" />
</vector>
