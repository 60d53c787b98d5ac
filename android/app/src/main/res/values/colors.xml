<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1268BC</color>
    <color name="background">#F7F6FB</color>
</resources>
