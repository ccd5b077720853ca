import { useTranslation } from 'react-i18next';

import Pressable from 'components/common/pressable';
import Text from 'components/common/text';
import { useNavigation } from 'hooks/useNavigation';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';

import createStyles from './styles';

const MAX_FONT_SCALE = 1.2;

/** Its row keeps the bottom left corner clear, where Apple and Google draw their own legal marks. */
export default function MapAttribution() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();

  return (
    <Pressable role="link" style={styles.touchTarget} onPress={() => pushScreen(SCREENS.credits)}>
      <Text variant="caption" font="regular" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {t('map.attribution')}
      </Text>
    </Pressable>
  );
}
