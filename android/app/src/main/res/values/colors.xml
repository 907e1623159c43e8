<resources>
    <color name="brand">#1F6FBF</color>
    <color name="accent">#1F6FBF</color>
    <color name="page">#F7FAFC</color>
</resources>
