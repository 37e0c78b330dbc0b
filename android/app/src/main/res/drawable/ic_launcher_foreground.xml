<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.8" android:scaleY="0.8">
        <path
            android:pathData="M45,37.5 L37,70.5 H69"
            android:strokeColor="#F5F6FA"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="12" />
        <path
            android:fillColor="#6F97FF"
            android:pathData="M58.5,46.5 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0" />
    </group>
</vector>
