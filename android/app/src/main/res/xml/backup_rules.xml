<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Naming one folder leaves out everything else. -->
<full-backup-content>
    <include domain="file" path="snapshot/" />
</full-backup-content>
