<!-- Android 11 and earlier. The WAL file holds the commits since the last checkpoint. -->
<full-backup-content>
  <include domain="file" path="fivebar.db" />
  <include domain="file" path="fivebar.db-wal" />
</full-backup-content>
