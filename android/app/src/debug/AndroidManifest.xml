<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A debug build loads its JavaScript from Metro. A release build has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" />

</manifest>
