import { View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function KeyHeading({ title, hint }) {
  const styles = useStyles(createStyles);

  return (
    <View>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary">{hint}</Text>
    </View>
  );
}
