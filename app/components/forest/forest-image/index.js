import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import WoodlandIllustration from 'components/forest/woodland-illustration';
import { useIsConnected } from 'hooks/useIsConnected';
import { useMediaUri } from 'hooks/useMediaUri';
import { usePlatform } from 'hooks/usePlatform';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The forest's thumbnail, or with `isHero` its full photo. An illustration replaces a missing or failed photo. */
export default function ForestImage({ forest, isHero = false, style }) {
  const styles = useStyles(createStyles);
  const { Image } = usePlatform().components;
  const uri = useMediaUri(isHero ? forest.heroImageUrl : forest.thumbnailUrl);
  const isConnected = useIsConnected();
  const [failedRequest, setFailedRequest] = useState(null);

  // A change of either value allows another attempt.
  const hasFailed = failedRequest?.uri === uri && failedRequest.isConnected === isConnected;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && !hasFailed ? (
        <Image
          uri={uri}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedRequest({ uri, isConnected })}
        />
      ) : (
        <WoodlandIllustration seedText={forest.id} />
      )}
    </View>
  );
}
