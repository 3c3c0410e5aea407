<resources>
    <string name="app_name">बोहनी</string>
</resources>
