import { View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The large title of a tab. `children` are buttons beside it. It has no margins of its own. */
export default function ScreenHeader({ title, subtitle, children, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={style}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
    </View>
  );
}
