import { View } from 'react-native';

import Card from 'components/common/card';
import Text from 'components/common/text';
import Illustration from 'components/trees/illustration';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function IllustrationCard({ imageUrl, label, labelVariant = 'label', style, ...cardProps }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Illustration imageUrl={imageUrl} size="100%" style={styles.illustration} />
      <View style={styles.caption}>
        <Text variant={labelVariant} font="semiBold" maxFontSizeMultiplier={1.7} style={styles.label}>
          {label}
        </Text>
      </View>
    </Card>
  );
}
