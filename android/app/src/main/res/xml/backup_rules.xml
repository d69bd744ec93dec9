<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Learner files and settings are databases. So is the dictionary, which
     would pass the backup's size limit and is copied from the package anyway. -->
<full-backup-content>
    <include domain="database" path="." />
    <exclude domain="database" path="content.db" />
    <exclude domain="database" path="content.db.part" />
</full-backup-content>
