<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#10B981</color>
    <color name="page_background">#0F172A</color>
</resources>
