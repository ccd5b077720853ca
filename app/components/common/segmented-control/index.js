import { View } from 'react-native';

import Pressable from 'components/common/pressable';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `options` is an array of `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange, style, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={[styles.track, style]} {...viewProps}>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
          onPress={() => onChange(option.value)}
        >
          <Text variant="label" color={option.value === value ? 'primary' : 'text'} style={styles.label}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
