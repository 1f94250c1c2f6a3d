<resources>
    <string name="app_name">Threepeg</string>
</resources>
