<resources>
    <color name="brand">#1E3A8A</color>
    <color name="accent">#1E3A8A</color>
    <color name="canvas">#F8FAFC</color>
</resources>
