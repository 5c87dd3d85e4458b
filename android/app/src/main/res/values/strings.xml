<resources>
    <string name="app_name">Daparte</string>
</resources>
