<!-- These values mirror src/constants/theme.js. -->
<resources>
    <color name="page">#F2F6FF</color>
    <color name="primary">#2563EB</color>
    <color name="primary_dark">#1E40AF</color>
</resources>
