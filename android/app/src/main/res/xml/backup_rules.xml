<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the userStorage database is backed up: see app/platform/storage.js. -->
<full-backup-content>
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-wal" />
</full-backup-content>
