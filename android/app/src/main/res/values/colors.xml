<resources>
    <color name="brand">#1667D9</color>
    <color name="brand_accent">#FFA94D</color>
    <color name="primary">#1667D9</color>
    <color name="background">#F6F8FB</color>
</resources>
