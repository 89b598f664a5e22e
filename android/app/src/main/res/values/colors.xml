<resources>
    <color name="background">#070D17</color>
    <color name="accent">#1FE08A</color>
</resources>
