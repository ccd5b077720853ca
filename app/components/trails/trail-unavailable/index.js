import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import BackButton from 'components/common/back-button';
import EmptyState from 'components/common/empty-state';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import ForestUnavailable from 'components/forest/forest-unavailable';

/** The whole screen while there is no trail to show. Its props are the result of useTrail. */
export default function TrailUnavailable({ forest, ...forestStatus }) {
  const { t } = useTranslation();

  if (!forest) {
    return <ForestUnavailable {...forestStatus} />;
  }

  return (
    <Screen>
      <ScrollContent>
        <BackButton variant="surface" />
        <EmptyState icon={Signpost} title={t('trail.removedTitle')} message={t('trail.removedMessage')} />
      </ScrollContent>
    </Screen>
  );
}
