<resources>
    <string name="app_name">सेवाबही</string>
</resources>
