import { View } from 'react-native';

import IconDisc from 'components/common/icon-disc';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Fills the space of missing content. `children` are the buttons that offer a way forward. */
export default function EmptyState({ icon, title, message, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.outerDisc} />
        <IconDisc icon={icon} size={96} />
      </View>
      <Text variant="section" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
