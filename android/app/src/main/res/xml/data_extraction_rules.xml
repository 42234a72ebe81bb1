<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. What is not listed stays out, such as the device-only store. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv/scorelark-main" />
        <include domain="file" path="mmkv/scorelark-main.crc" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/scorelark-main" />
        <include domain="file" path="mmkv/scorelark-main.crc" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
