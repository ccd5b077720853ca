import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import BackButton from 'components/common/back-button';
import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';

/** Replaces a screen that threw while rendering, so that the other screens keep working. */
export default function ScreenError({ hasBackButton, resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent>
        {hasBackButton && <BackButton variant="surface" />}
        <EmptyState icon={TriangleAlert} title={t('screenError.title')} message={t('screenError.message')}>
          <Button label={t('common.tryAgain')} variant="secondary" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
