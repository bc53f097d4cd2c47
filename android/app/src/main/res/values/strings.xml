<resources>
    <string name="app_name">Piecewise</string>
</resources>
