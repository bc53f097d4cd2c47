<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. The database stays behind, because it holds this device's id. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="snapshot/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="snapshot/" />
    </device-transfer>
</data-extraction-rules>
