import { ActivityIndicator, View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A short status above the map. Without `icon` it shows a spinner. */
export default function MapMessage({ icon: Icon, text }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();

  return (
    <View role="status" aria-live="polite" style={styles.message}>
      {Icon ? (
        <Icon color={colors.primary} size={sizes.smallIcon} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <Text variant="secondary" color="text" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
