<resources>
    <color name="primary">#BBA6FF</color>
    <color name="background">#13111C</color>
</resources>
