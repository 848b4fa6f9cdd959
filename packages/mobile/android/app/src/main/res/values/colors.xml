<resources>
    <color name="brand">#0761E0</color>
    <color name="accent">#0761E0</color>
    <color name="page">#FCFCFC</color>
</resources>
