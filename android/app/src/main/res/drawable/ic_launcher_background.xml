<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="88"
                android:centerY="20"
                android:endColor="#0B0C10"
                android:gradientRadius="84"
                android:startColor="#1D3BA6"
                android:type="radial" />
        </aapt:attr>
    </path>
</vector>
