<resources>
    <color name="accent">#F5C451</color>
    <color name="canvas">#040814</color>
</resources>
