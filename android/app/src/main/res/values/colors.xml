<resources>
    <color name="primary">#047857</color>
    <color name="page">#f7faf8</color>
</resources>
