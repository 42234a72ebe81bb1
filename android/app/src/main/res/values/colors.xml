<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#047857</color>
    <color name="icon_background">#10B981</color>
    <color name="page_background">#F9FAFB</color>
</resources>
