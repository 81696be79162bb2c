<resources>
    <string name="app_name">Sims</string>
</resources>
