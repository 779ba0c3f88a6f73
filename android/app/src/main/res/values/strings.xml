<resources>
    <string name="app_name">Lanebell</string>
</resources>
