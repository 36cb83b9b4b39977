<!-- The 48-unit logo, centred in the safe zone of an adaptive icon and of the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="31" android:translateY="30">
        <path android:fillColor="#B8402A" android:pathData="M10,4L44,24L10,44Z" />
        <path android:fillColor="#D9603F" android:pathData="M10,4L44,24L22,24Z" />
        <path android:fillColor="#7E2A1C" android:pathData="M10,4L22,24L10,44Z" />
    </group>
</vector>
