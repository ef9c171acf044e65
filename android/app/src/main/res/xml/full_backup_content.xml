<!-- Android 11 and earlier. data_extraction_rules.xml explains the rules. -->
<full-backup-content>
    <include domain="file" path="." />
    <exclude domain="file" path="datastore" />
</full-backup-content>
