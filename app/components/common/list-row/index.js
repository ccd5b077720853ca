import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import Card from 'components/common/card';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A card with `leading`, then `title`, `subtitle` and `children`, then `trailing`: by default a chevron if pressable. */
export default function ListRow({ leading, title, titleStyle, subtitle, trailing, children, style, ...cardProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const chevron = cardProps.onPress && <ChevronRight color={colors.textSecondary} size={sizes.icon} />;

  return (
    <Card style={[styles.row, style]} {...cardProps}>
      {leading}
      <View style={styles.content}>
        <Text variant="row" style={titleStyle}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
      {trailing ?? chevron}
    </Card>
  );
}
