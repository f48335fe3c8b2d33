<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The reasons are in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
