<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Always light: fields and pickers sit on the app's paper colour. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/sky_top</item>
        <item name="colorAccent">@color/sky_bottom</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
