<resources>
    <color name="accent">#247ba0</color>
    <color name="desk">#ecf0f1</color>
</resources>
