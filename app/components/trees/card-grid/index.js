import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LARGE_FONT_SCALE } from 'config/constants';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Lays `children` out in equal columns. Large text needs fewer columns, so that no word is split. */
export default function CardGrid({ maxColumnCount, largeTextColumnCount = 2, children }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > LARGE_FONT_SCALE ? largeTextColumnCount : maxColumnCount;

  return (
    <View style={styles.grid}>
      {chunk(Children.toArray(children), columnCount).map(cards => (
        <View key={cards[0].key} style={styles.row}>
          {range(columnCount).map(columnIndex => (
            <View key={columnIndex} style={styles.cell}>
              {cards[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
