<resources>
    <color name="background">#F3F1EC</color>
    <color name="launcher_background">#10294A</color>
</resources>
