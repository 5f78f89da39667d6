<vector
  xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="54"
  android:viewportHeight="54">
  <group android:translateX="-27" android:translateY="-27">
    <path
      android:fillColor="#ffffff"
      android:fillType="evenOdd"
      android:pathData="M29,54a17,17 0 1 1 34,0a17,17 0 1 1 -34,0z M39,44h14v2.8h-3.4q0.9,0.9 1.2,2.1h2.2v2.8h-2.1q-0.9,4.6 -6.7,5.2l7.3,7.6h-4.4l-7.9,-8.2v-2.2h3.6q3.9,0 4.7,-2.4h-8.5v-2.8h8.4q-0.9,-2.1 -4.4,-2.1h-4z" />
    <path
      android:strokeColor="#ffffff"
      android:strokeLineCap="round"
      android:strokeWidth="4"
      android:pathData="M67,43.5a23.5,23.5 0 0 1 0,21 M73.5,39.7a31,31 0 0 1 0,28.6" />
  </group>
</vector>
