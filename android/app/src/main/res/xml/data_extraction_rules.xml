<!--
    Android 12 and later. full_backup_content.xml has the same rules for earlier versions.
    files/ holds the database and the logo. files/datastore/ holds the encrypted session token.
    Shared preferences, where Google sign-in caches its account, are not included.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
