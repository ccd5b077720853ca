import { ScrollView } from 'react-native';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A row of chips or cards that scrolls to the screen's edges from inside a container with the screen margin. */
export default function HorizontalList({ children, ...scrollViewProps }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}
