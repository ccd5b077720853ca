import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import IconButton from 'components/common/icon-button';
import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Section from 'components/common/section';
import { formatDate, formatTime } from 'helpers/format';
import { useDialogs } from 'hooks/useDialogs';
import { useForests } from 'hooks/useForests';
import { useNavigation } from 'hooks/useNavigation';
import { useNow } from 'hooks/useNow';
import { usePlatform } from 'hooks/usePlatform';
import { useUpdateCheck } from 'hooks/useUpdateCheck';
import { SCREENS } from 'navigation/screenNames';

function ContentUpdatedRow() {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const now = useNow();
  const { savedAt, isFetching, refetch } = useForests();
  const updateCheck = useUpdateCheck();

  async function refreshContent() {
    const results = await Promise.all([refetch(), updateCheck.refetch()]);

    if (results.some(result => result.isError)) {
      showMessage(t('common.needsConnection'), t('settings.refreshFailed'));
    }
  }

  return (
    <ListRow
      leading={<IconDisc icon={Clock} />}
      title={t('settings.contentUpdated')}
      subtitle={
        savedAt
          ? t('settings.contentUpdatedAt', { date: formatDate(savedAt, now), time: formatTime(savedAt) })
          : t('settings.contentUpdatedNever')
      }
      trailing={
        <IconButton
          icon={RefreshCw}
          label={t('settings.refreshContent')}
          variant="secondary"
          disabled={isFetching}
          onPress={refreshContent}
        />
      }
    />
  );
}

export default function AboutSection() {
  const { t } = useTranslation();
  const { config } = usePlatform();
  const { pushScreen } = useNavigation();

  return (
    <Section title={t('settings.aboutTitle')}>
      <ContentUpdatedRow />
      <ListRow
        leading={<IconDisc icon={BookOpen} />}
        title={t('screenTitles.credits')}
        subtitle={t('settings.creditsSubtitle')}
        onPress={() => pushScreen(SCREENS.credits)}
      />
      <ListRow leading={<IconDisc icon={Info} />} title={t('settings.version')} subtitle={config.appVersion} />
    </Section>
  );
}
