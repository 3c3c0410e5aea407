<resources>
    <color name="bohni_background">#1A1A1A</color>
    <color name="bohni_primary">#4CAF50</color>
    <color name="bohni_logo_glyph">#12200F</color>
</resources>
