<resources>
    <string name="app_name">Sevabahi</string>
</resources>
