<resources>
    <color name="background">#111418</color>
</resources>
