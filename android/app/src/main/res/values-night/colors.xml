<resources>
    <color name="page">#121212</color>
    <color name="accent">#9DB1D0</color>
</resources>
