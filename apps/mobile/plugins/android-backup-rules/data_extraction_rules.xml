<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the included domains are copied, which leaves out the shared preferences
  that hold the sign-in token. Photos stay out of the cloud backup, which stops entirely at 25 MB.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
