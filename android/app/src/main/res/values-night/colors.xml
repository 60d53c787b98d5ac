<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#6DB8FF</color>
    <color name="background">#12111F</color>
</resources>
