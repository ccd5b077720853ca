import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from 'components/common/badge';
import Callout from 'components/common/callout';
import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import { CATEGORY_ICONS } from 'components/events/categoryIcons';
import { formatEventDate, formatEventTimes } from 'helpers/eventText';
import { getUkDate } from 'helpers/ukTime';
import { useNow } from 'hooks/useNow';
import { useOpenForest } from 'hooks/useOpenForest';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function EventSummary({ event, address }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const now = useNow();
  const openForest = useOpenForest();

  return (
    <>
      <View style={styles.group}>
        <Badge icon={CATEGORY_ICONS[event.category]} label={t(`events.categories.${event.category}`)} />
        <Text variant="title" role="heading" style={event.cancelled && styles.cancelledTitle}>
          {event.title}
        </Text>
        {event.cancelled && (
          <Callout icon={Ban} tone="error" title={t('events.cancelled')} message={t('events.cancelledMessage')} />
        )}
        {Boolean(event.description) && <Text>{event.description}</Text>}
      </View>
      <View style={styles.group}>
        <ListRow
          leading={<IconDisc icon={Clock} />}
          title={formatEventDate(getUkDate(event.startsAt), now)}
          subtitle={formatEventTimes(event)}
        />
        <ListRow
          leading={<IconDisc icon={Trees} />}
          title={event.forestName}
          subtitle={address}
          onPress={() => openForest(event.forestId)}
        />
        {Boolean(event.priceNote) && <ListRow leading={<IconDisc icon={Ticket} />} title={event.priceNote} />}
      </View>
    </>
  );
}
