<resources>
    <color name="brand">#4338CA</color>
    <color name="accent">#4F46E5</color>
</resources>
