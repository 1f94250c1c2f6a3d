<resources>
    <!-- The arc and pegs of assets/mark.svg, in its 44-unit square. -->
    <string name="mark_path" translatable="false">M8 26Q22 -8 36 26Q22 0 8 26ZM7.5 31h6a2.5 2.5 0 0 1 0 5h-6a2.5 2.5 0 0 1 0 -5ZM30.5 31h6a2.5 2.5 0 0 1 0 5h-6a2.5 2.5 0 0 1 0 -5ZM22 30.25a3.25 3.25 0 0 1 0 6.5a3.25 3.25 0 0 1 0 -6.5Z</string>
</resources>
