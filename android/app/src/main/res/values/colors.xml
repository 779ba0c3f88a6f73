<resources>
    <color name="bootsplash_background">#6d35e0</color>
</resources>
