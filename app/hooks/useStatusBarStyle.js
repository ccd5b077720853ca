import { useEffect } from 'react';

import { useNavigation } from 'hooks/useNavigation';
import { useTheme } from 'hooks/useTheme';

/** Sets the status bar's content to `style` ('light' or 'dark'), or by default to suit the colour scheme. */
export function useStatusBarStyle(style) {
  const { mergeOptions } = useNavigation();
  const { statusBarStyle } = useTheme();

  useEffect(() => {
    mergeOptions({ statusBar: { style: style ?? statusBarStyle } });
  }, [mergeOptions, style, statusBarStyle]);
}
