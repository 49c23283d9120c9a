<resources>
    <color name="brand">#006EC2</color>
</resources>
