import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from 'components/common/chip';
import Text from 'components/common/text';
import OpeningHoursCard from 'components/forest-detail/opening-hours-card';
import { FACILITY_ICONS } from 'components/forest/facilityIcons';
import NoticeList from 'components/forest/notice-list';
import { FACILITIES } from 'config/constants';
import { convertClosuresToNotices } from 'helpers/notices';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `forest` is a full record or a summary. */
export default function ForestOverview({ forest, now }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const facilities = FACILITIES.filter(facility => forest.facilities.includes(facility));

  return (
    <View style={styles.overview}>
      <NoticeList
        notices={forest.notices ?? convertClosuresToNotices(forest.closures)}
        trails={forest.trails}
        now={now}
      />
      <OpeningHoursCard forest={forest} now={now} />
      {facilities.length > 0 && (
        <View style={styles.facilities}>
          {facilities.map(facility => (
            <Chip key={facility} icon={FACILITY_ICONS[facility]} label={t(`facilities.${facility}`)} />
          ))}
        </View>
      )}
      {Boolean(forest.summary) && <Text>{forest.summary}</Text>}
    </View>
  );
}
