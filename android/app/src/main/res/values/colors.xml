<!-- The same values as in src/theme.ts. -->
<resources>
  <color name="page">#1a1a1a</color>
  <color name="accent">#81b0ff</color>
  <color name="money_in">#4caf50</color>
</resources>
