import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import PullToRefresh from 'components/common/pull-to-refresh';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

// By default FlashList scrolls to keep an item in place, which hides the first results after a filter change.
const FIXED_SCROLL_OFFSET = { disabled: true };

function Separator() {
  const styles = useStyles(createStyles);

  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the screen margins. */
export default function CardList({ onRefresh, ...listProps }) {
  const styles = useStyles(createStyles);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}
