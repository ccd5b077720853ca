import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from 'components/common/back-button';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export const HERO_HEADER_HEIGHT = 60;

/** Buttons that float over a hero. With `isOpaque`, they become a bar that shows `title`. */
export default function HeroHeader({ title, actions, isOpaque }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isOpaque && styles.opaque,
        { height: insets.top + HERO_HEADER_HEIGHT, paddingTop: insets.top }
      ]}
    >
      <BackButton />
      {isOpaque && (
        <Text variant="row" numberOfLines={1} aria-hidden style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
