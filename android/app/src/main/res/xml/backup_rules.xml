<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11, for cloud backup and device transfer alike. What is not listed stays out. -->
<full-backup-content>
    <include domain="file" path="mmkv/scorelark-main" />
    <include domain="file" path="mmkv/scorelark-main.crc" />
</full-backup-content>
