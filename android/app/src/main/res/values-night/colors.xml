<resources>
    <color name="primary">#6AABFF</color>
    <color name="background">#111418</color>
</resources>
