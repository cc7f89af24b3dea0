<?xml version="1.0" encoding="utf-8"?>
<!-- With no region in a name, the system's picker asks for one, and numbers and dates follow it. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="fr" />
</locale-config>
