import { View } from 'react-native';

import Pressable from 'components/common/pressable';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A heading with an optional text button, above `children`. */
export default function Section({ title, actionLabel, onActionPress, children, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {Boolean(actionLabel) && (
          <Pressable style={styles.action} onPress={onActionPress}>
            <Text color="primary" font="medium">
              {actionLabel}
            </Text>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
