<resources>
    <color name="brand">#5B34D6</color>
    <color name="primary">#5B34D6</color>
    <color name="background">#F6F5FA</color>
</resources>
