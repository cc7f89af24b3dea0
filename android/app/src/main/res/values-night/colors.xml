<!-- The "night" values of src/theme/palettes.json. -->
<resources>
    <color name="background">#0F172A</color>
    <color name="primary">#60A5FA</color>
</resources>
