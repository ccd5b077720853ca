import { useState } from 'react';

/** Returns a view's `{ width, height }`, which is null until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size?.height;

    if (hasChanged && width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
