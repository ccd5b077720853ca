import { Image } from 'react-native';

/** Returns a stand-in for fast-image. `resolveUri` converts a URI to one that the renderer can load. */
export function createFakeImage(resolveUri = uri => uri) {
  return function FakeImage({ uri, isFullResolution, ...imageProps }) {
    return <Image source={{ uri: resolveUri(uri) }} testID={`image:${uri}`} {...imageProps} />;
  };
}
