<resources>
    <color name="paper">#14171C</color>
    <color name="indigo">#9DBBEA</color>
</resources>
