<!-- A rupee coin with sound waves. The sign is cut out, so the same shape serves as the themed icon. -->
<vector
  xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="@color/money_in"
    android:fillType="evenOdd"
    android:pathData="M29,54a17,17 0 1 1 34,0a17,17 0 1 1 -34,0z M39,44h14v2.8h-3.4q0.9,0.9 1.2,2.1h2.2v2.8h-2.1q-0.9,4.6 -6.7,5.2l7.3,7.6h-4.4l-7.9,-8.2v-2.2h3.6q3.9,0 4.7,-2.4h-8.5v-2.8h8.4q-0.9,-2.1 -4.4,-2.1h-4z" />
  <path
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeWidth="3.6"
    android:pathData="M67,43.5a23.5,23.5 0 0 1 0,21 M73.5,39.7a31,31 0 0 1 0,28.6" />
</vector>
