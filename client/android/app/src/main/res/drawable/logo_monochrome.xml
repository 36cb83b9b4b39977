<!-- A themed icon uses only the alpha channel, so opacity distinguishes the three faces. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="31" android:translateY="30">
        <path android:fillColor="#8C000000" android:pathData="M10,4L44,24L22,24Z" />
        <path android:fillColor="#C4000000" android:pathData="M10,44L44,24L22,24Z" />
        <path android:fillColor="#FF000000" android:pathData="M10,4L22,24L10,44Z" />
    </group>
</vector>
