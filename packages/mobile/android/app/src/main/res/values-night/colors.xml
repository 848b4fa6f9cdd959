<resources>
    <color name="accent">#51A8FF</color>
    <color name="page">#1C1C1E</color>
</resources>
