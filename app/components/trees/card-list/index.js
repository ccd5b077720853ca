import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

// By default FlashList keeps the first visible item still, which would hide an item inserted above it.
const NO_POSITION_MAINTENANCE = { disabled: true };

function Separator() {
  const styles = useStyles(createStyles);

  return <View style={styles.separator} />;
}

/** A FlashList of cards with the screen margins. Each item of `data` has an `id`. */
export default function CardList(listProps) {
  const styles = useStyles(createStyles);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={item => item.id}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      {...listProps}
    />
  );
}
