import { ScrollView } from 'react-native';

import PullToRefresh from 'components/common/pull-to-refresh';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A screen's scrolling body, with the screen margins and a gap between children. */
export default function ScrollContent({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...scrollViewProps}
    />
  );
}
