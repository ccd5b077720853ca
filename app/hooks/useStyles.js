import memoize from 'lodash/memoize';

import { useTheme } from 'hooks/useTheme';

const getMemoizedFactory = memoize(createStyles => memoize(createStyles));

/** Returns `createStyles(theme)` for the current colour scheme. All instances of a component share the result. */
export function useStyles(createStyles) {
  return getMemoizedFactory(createStyles)(useTheme());
}
