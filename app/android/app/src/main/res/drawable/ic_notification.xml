<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="20" android:viewportHeight="20">
    <group android:translateX="-2" android:translateY="-2">
        <path android:pathData="M12,4.2 l6,2.2 v5 c0,3.9 -2.4,6.9 -6,8.4 c-3.6,-1.5 -6,-4.5 -6,-8.4 v-5 z M9.5,10 h5 M9.5,13 h3.2"
            android:strokeColor="#ffffff" android:strokeWidth="1.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
