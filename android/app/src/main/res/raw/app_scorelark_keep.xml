<?xml version="1.0" encoding="utf-8"?>
<!--
  react-native-sound loads these resources by name, so the shrinker finds no reference to them.
  This file is not named keep.xml because the React Native bundler generates that resource.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/score,@raw/horn" />
