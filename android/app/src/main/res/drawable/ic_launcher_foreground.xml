<!-- The home-city glyph of Material Design Icons (Apache License 2.0). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M33 70.61V51.33L46.12 42.64L59.25 51.33V70.61H50.47V58.39H41.78V70.61ZM75 37.39V70.61H62.78V49.53L60.97 48.3V44.36H57.53V46L50.47 41.33V37.39ZM69.75 58.39H66.22V61.83H69.75ZM69.75 51.33H66.22V54.86H69.75ZM69.75 44.36H66.22V47.89H69.75Z" />
</vector>
