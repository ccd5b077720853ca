import Newspaper from 'lucide-react-native/icons/newspaper';
import TentTree from 'lucide-react-native/icons/tent-tree';
import { useTranslation } from 'react-i18next';

import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Section from 'components/common/section';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

export default function PlanningLinks() {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();

  return (
    <Section title={t('nearby.planTitle')}>
      <ListRow
        leading={<IconDisc icon={TentTree} />}
        title={t('screenTitles.accommodation')}
        subtitle={t('nearby.accommodationSubtitle')}
        onPress={() => pushScreen(SCREENS.accommodation)}
      />
      <ListRow
        leading={<IconDisc icon={Newspaper} />}
        title={t('screenTitles.news')}
        subtitle={t('nearby.newsSubtitle')}
        onPress={() => pushScreen(SCREENS.news)}
      />
    </Section>
  );
}
