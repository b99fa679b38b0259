<resources>
    <string name="app_name">Domelda</string>
</resources>
