<resources>
    <string name="app_name">Kinday</string>
</resources>
