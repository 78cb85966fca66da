<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#5C6C92</color>
    <color name="launcher">#5C6C92</color>
</resources>
