<!-- Android 12 and later. Only the app's store is backed up: the encrypted sync
     key and the scheduled alarms are unusable on another device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage/" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/" />
    </device-transfer>
</data-extraction-rules>
