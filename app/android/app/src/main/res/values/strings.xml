<resources>
    <string name="app_name">SIMS</string>
</resources>
