import { View } from 'react-native';

import Card from 'components/common/card';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** `background` is a key of the theme's colors. */
export default function TextCard({ icon: Icon, title, text, background = 'surface' }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();

  return (
    <Card style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.heading}>
        <Icon color={colors.primary} size={sizes.icon} />
        <Text color="primary" font="semiBold" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{text}</Text>
    </Card>
  );
}
