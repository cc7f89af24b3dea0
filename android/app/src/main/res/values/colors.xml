<!-- The "day" values of src/theme/palettes.json. -->
<resources>
    <color name="background">#FAFBFC</color>
    <color name="primary">#2563EB</color>
</resources>
