<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="sky_top">#2B1B72</color>
    <color name="sky_bottom">#5B2A9E</color>
</resources>
