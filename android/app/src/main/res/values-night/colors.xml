<resources>
    <color name="accent">#7DB8F2</color>
    <color name="page">#0C1624</color>
</resources>
