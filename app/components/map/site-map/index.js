import { View } from 'react-native';

import InteractiveMap from 'components/map/interactive-map';
import MissingTiles from 'components/map/missing-tiles';
import { useLayoutSize } from 'hooks/useLayoutSize';
import { useStyles } from 'hooks/useStyles';
import { useTileDirectory } from 'hooks/useTileDirectory';

import createStyles from './styles';

/** Shows InteractiveMap, which receives the props, once its tiles are readable and its size is known. */
export default function SiteMap(props) {
  const styles = useStyles(createStyles);
  const { tileDirectory, hasFailed, retry } = useTileDirectory();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View style={styles.container} testID="site-map" onLayout={handleLayout}>
      {tileDirectory && size ? (
        <InteractiveMap tileDirectory={tileDirectory} size={size} {...props} />
      ) : (
        <MissingTiles hasFailed={hasFailed} onRetry={retry} onShowList={() => props.onShowList(props.savedCamera)} />
      )}
    </View>
  );
}
