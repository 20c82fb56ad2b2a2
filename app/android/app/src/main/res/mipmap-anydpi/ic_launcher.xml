<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="64" android:viewportHeight="64">
  <group android:translateX="0" android:translateY="0">
    <path android:fillColor="#E4760F" android:pathData="M15,0h34a15,15 0,0 1,15 15v34a15,15 0,0 1,-15 15H15A15,15 0,0 1,0 49V15A15,15 0,0 1,15 0Z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M32,29c-7,-4.6 -10.5,-8 -10.5,-12a5.6,5.6 0,0 1,10.5 -2.7A5.6,5.6 0,0 1,42.5 17c0,4 -3.5,7.4 -10.5,12Z"/>
    <path android:fillColor="#1A1A1A" android:pathData="M16,31h15l-4,8H11ZM48,31H33l4,8h16ZM17,41h11.3L32,34l3.7,7H47v9a3,3 0,0 1,-3 3H20a3,3 0,0 1,-3 -3Z"/>
  </group>
</vector>
