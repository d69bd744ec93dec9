<resources>
    <color name="paper">#F7F4EC</color>
    <color name="indigo">#24477A</color>
    <color name="icon_background">#24477A</color>
</resources>
