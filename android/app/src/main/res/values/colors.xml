<resources>
    <color name="launcher_background">#1F2760</color>
</resources>
