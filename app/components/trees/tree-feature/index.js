import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from 'components/common/text';
import Illustration from 'components/trees/illustration';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function TreeFeature({ feature }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View accessible style={styles.feature}>
      <Illustration imageUrl={feature.imageUrl} size={46} />
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {t(`trees.traits.${feature.trait}`)}
        </Text>
        <Text variant="label">{feature.label}</Text>
      </View>
    </View>
  );
}
