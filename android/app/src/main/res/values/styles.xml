<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/paper</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/indigo</item>
    </style>

    <!-- Shown until MainActivity starts. Android 12 and later draw the app's icon themselves. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/paper</item>
    </style>

</resources>
