<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#FFFFFF" android:pathData="M11 19c7-2.5 14-2 19.5 2v27C25 44.5 18 44 11 46zM53 19c-7-2.5-14-2-19.5 2v27c5.5-3.5 12.5-4 19.5-2z" />
        <path android:strokeColor="#006EC2" android:strokeWidth="2" android:strokeLineCap="round" android:pathData="M16 26c3.5-0.6 6.5-0.2 10 1.2M16 32c3.5-0.6 6.5-0.2 10 1.2M16 38c3.5-0.6 6.5-0.2 10 1.2" />
        <path android:fillColor="#F5CD47" android:pathData="M40 14h8v21l-4-3.5-4 3.5z" />
    </group>
</vector>
