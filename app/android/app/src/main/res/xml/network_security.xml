<?xml version="1.0" encoding="utf-8"?>
<!-- TLS only. Authorities that the phone's owner installed count too, so a company's own server can be trusted. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
