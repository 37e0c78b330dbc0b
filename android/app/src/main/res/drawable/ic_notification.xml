<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.9" android:scaleY="1.9">
        <path
            android:pathData="M45,37.5 L37,70.5 H69"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="12" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58.5,46.5 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0" />
    </group>
</vector>
