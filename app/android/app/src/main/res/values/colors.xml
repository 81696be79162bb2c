<resources>
    <color name="header">#0d5b54</color>
    <color name="primary">#008e7f</color>
</resources>
