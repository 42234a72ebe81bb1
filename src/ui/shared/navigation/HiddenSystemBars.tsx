import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useAppContext } from '../hooks/store';

function getScreenOptions(isHidden: boolean): NativeStackNavigationOptions {
  return { navigationBarHidden: isHidden, autoHideHomeIndicator: isHidden };
}

/** Hides the status bar, Android's navigation bar and iOS's home indicator while it is in view. */
export function HiddenSystemBars(): ReactElement | null {
  const navigation = useNavigation();
  const { lifecycle } = useAppContext().services;
  const [isInBackground, setIsInBackground] = useState(false);
  // Android 10 and earlier restore the bars when the user leaves, so each return hides them again.
  const isHidden = useIsFocused() && !isInBackground;

  useEffect(
    () => lifecycle.subscribe(state => setIsInBackground(state === 'background')),
    [lifecycle],
  );

  useEffect(() => {
    navigation.setOptions(getScreenOptions(isHidden));
    return () => navigation.setOptions(getScreenOptions(false));
  }, [navigation, isHidden]);

  return isHidden ? <StatusBar hidden /> : null;
}
