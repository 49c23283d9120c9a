<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path android:fillColor="#FFFFFF" android:pathData="M11 19c7-2.5 14-2 19.5 2v27C25 44.5 18 44 11 46zM53 19c-7-2.5-14-2-19.5 2v27c5.5-3.5 12.5-4 19.5-2z" />
    </group>
</vector>
