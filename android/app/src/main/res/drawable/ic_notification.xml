<!-- A person inside a running timer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2 A10,10 0 1,1 3.34,7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,6.4 a2.7,2.7 0 1,0 0,5.4 a2.7,2.7 0 1,0 0,-5.4 Z M7.2,16.2 a4.8,3.3 0 0,1 9.6,0 v0.6 h-9.6 Z M6.5,2.6 a1.1,1.1 0 1,0 0,2.2 a1.1,1.1 0 1,0 0,-2.2 Z" />
</vector>
