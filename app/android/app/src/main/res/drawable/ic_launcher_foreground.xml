<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="36" android:viewportHeight="36">
    <group android:translateX="6" android:translateY="6">
        <path android:pathData="M12,4.2 l6,2.2 v5 c0,3.9 -2.4,6.9 -6,8.4 c-3.6,-1.5 -6,-4.5 -6,-8.4 v-5 z M9.5,10 h5 M9.5,13 h3.2"
            android:strokeColor="#ffffff" android:strokeWidth="1.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
