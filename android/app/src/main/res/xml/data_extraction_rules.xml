<?xml version="1.0" encoding="utf-8"?>
<!--
  Since Android 12, allowBackup="false" does not stop a device-to-device transfer. The Keystore key
  is never transferred, so a copy would hold a token that cannot be decrypted.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
