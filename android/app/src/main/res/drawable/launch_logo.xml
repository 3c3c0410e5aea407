<!-- A 96 dp logo, centred on the 288 dp canvas that the splash screen API requires. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/bohni_primary"
            android:pathData="M16,0h32a16,16 0,0 1,16 16v32a16,16 0,0 1,-16 16h-32a16,16 0,0 1,-16 -16v-32a16,16 0,0 1,16 -16z" />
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
