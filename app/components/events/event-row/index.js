import { useTranslation } from 'react-i18next';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import DateTile from 'components/events/date-tile';
import { formatEventTimes } from 'helpers/eventText';
import { useNavigation } from 'hooks/useNavigation';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';

import createStyles from './styles';

export default function EventRow({ event, subtitle }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const note = event.cancelled ? t('events.cancelled') : event.priceNote;

  return (
    <ListRow
      leading={<DateTile event={event} />}
      title={event.title}
      titleStyle={event.cancelled && styles.cancelledTitle}
      subtitle={subtitle}
      onPress={() => pushScreen(SCREENS.eventDetail, { event })}
    >
      <Text variant="secondary">
        {formatEventTimes(event)}
        {note && ' · '}
        <Text variant="label" font="semiBold" color={event.cancelled ? 'error' : 'text'}>
          {note}
        </Text>
      </Text>
    </ListRow>
  );
}
