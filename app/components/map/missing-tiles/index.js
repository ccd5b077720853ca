import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** Replaces the map while Android copies the tiles, and after that copy fails. */
export default function MissingTiles({ hasFailed, onRetry, onShowList }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <Screen>
      {hasFailed ? (
        <ScrollContent>
          <EmptyState icon={MapIcon} title={t('map.tileFailureTitle')} message={t('map.tileFailureMessage')}>
            <Button label={t('common.tryAgain')} onPress={() => onRetry()} />
            <Button label={t('map.useList')} variant="text" onPress={onShowList} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ActivityIndicator aria-label={t('map.preparing')} color={colors.primary} size="large" style={styles.spinner} />
      )}
    </Screen>
  );
}
