<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
  <group android:translateX="-8" android:translateY="-8">
    <path android:fillColor="#FFFFFF" android:pathData="M32,29c-7,-4.6 -10.5,-8 -10.5,-12a5.6,5.6 0,0 1,10.5 -2.7A5.6,5.6 0,0 1,42.5 17c0,4 -3.5,7.4 -10.5,12Z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M17,32h30l7,8h-7v9a4,4 0,0 1,-4 4H21a4,4 0,0 1,-4 -4v-9h-7Z"/>
  </group>
</vector>
