import { Image as ReactNativeImage, Platform } from 'react-native';
import FastImage from 'react-native-fast-image';

/**
 * A cached image from an http(s) or file URI. Set isFullResolution when a transform enlarges it.
 */
export function Image({ uri, isFullResolution = false, ...otherProps }) {
  const imageProps = { source: { uri }, accessible: Boolean(otherProps.accessibilityLabel), ...otherProps };

  // On Android, FastImage always decodes at the view's size, so a zoomed map would be blurred.
  if (isFullResolution && Platform.OS === 'android') {
    return <ReactNativeImage {...imageProps} resizeMethod="none" />;
  }

  // Without recyclingKey, a recycled FlashList row shows its previous image until the new one loads.
  return <FastImage {...imageProps} recyclingKey={uri} />;
}
