<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Threepeg" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/desk</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="Theme.Threepeg.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Threepeg</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="windowSplashScreenBackground">@color/desk</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>
</resources>
