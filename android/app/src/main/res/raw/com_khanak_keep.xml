<!-- react-native-sound finds the chime by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/chime" />
