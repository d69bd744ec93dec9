<?xml version="1.0" encoding="utf-8"?>
<!-- backup_rules.xml, in the form that Android 12 and later read. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <exclude domain="database" path="content.db" />
        <exclude domain="database" path="content.db.part" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <exclude domain="database" path="content.db" />
        <exclude domain="database" path="content.db.part" />
    </device-transfer>
</data-extraction-rules>
