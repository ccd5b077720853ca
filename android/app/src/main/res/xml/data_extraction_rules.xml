<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the userStorage database is backed up: see app/platform/storage.js. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </device-transfer>
</data-extraction-rules>
