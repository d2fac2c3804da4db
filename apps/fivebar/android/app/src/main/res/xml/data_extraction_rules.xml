<!-- Android 12 and later. The WAL file holds the commits since the last checkpoint. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="fivebar.db" />
    <include domain="file" path="fivebar.db-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="fivebar.db" />
    <include domain="file" path="fivebar.db-wal" />
  </device-transfer>
</data-extraction-rules>
