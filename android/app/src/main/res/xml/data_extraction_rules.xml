<?xml version="1.0" encoding="utf-8"?>
<!-- Only the database: the token is encrypted with a Keystore key that never leaves the phone. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="chalkdeck.db" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="chalkdeck.db" />
    </device-transfer>
</data-extraction-rules>
