<!-- Colors of the Daylight theme -->
<resources>
    <color name="background">#f1f5f9</color>
    <color name="primary">#1d56d8</color>
</resources>
