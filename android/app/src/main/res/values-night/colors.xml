<!-- Colors of the Midnight theme -->
<resources>
    <color name="background">#0f172a</color>
    <color name="primary">#7cb4fb</color>
</resources>
