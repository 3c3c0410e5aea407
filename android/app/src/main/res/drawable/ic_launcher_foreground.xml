<!-- The 64-unit logo fills the 72 dp that a launcher shows of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M12,44h40M22,52h20M32,13v5M15,21l3.5,3.5M49,21l-3.5,3.5"
            android:strokeColor="@color/bohni_logo_glyph"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="@color/bohni_logo_glyph"
            android:pathData="M17.5,40a14.5,14.5 0,0 1,29 0z" />
    </group>
</vector>
