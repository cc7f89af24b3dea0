<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Some vendors' dark modes would invert the white signature pad. -->
        <item name="android:forceDarkAllowed">false</item>
        <!-- Tints the text cursor, alert buttons and the date picker. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/icon_background</item>
        <item name="android:navigationBarColor">@color/icon_background</item>
    </style>
</resources>
