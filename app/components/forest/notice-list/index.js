import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import Callout from 'components/common/callout';
import Text from 'components/common/text';
import { joinDetails } from 'helpers/format';
import { getVisibleNotices } from 'helpers/notices';
import { formatNoticePeriod } from 'helpers/noticeText';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const SEVERITY_STYLES = {
  closed: { icon: Ban, tone: 'error' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  info: { icon: Info, tone: 'primary' }
};

function Notice({ notice, trailName, now }) {
  const { icon, tone } = SEVERITY_STYLES[notice.severity];
  const details = joinDetails([trailName, formatNoticePeriod(notice, now)]);

  return (
    <Callout accessible icon={icon} tone={tone} title={notice.title} message={notice.body}>
      {details !== '' && (
        <Text variant="caption" color={tone}>
          {details}
        </Text>
      )}
    </Callout>
  );
}

/** The `notices` that have not ended. A notice on one of `trails` names that trail. */
export default function NoticeList({ notices, trails = [], now }) {
  const styles = useStyles(createStyles);
  const visibleNotices = getVisibleNotices(notices, now);

  if (visibleNotices.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      {visibleNotices.map(notice => (
        <Notice
          key={notice.id}
          notice={notice}
          trailName={trails.find(trail => trail.id === notice.trailId)?.name}
          now={now}
        />
      ))}
    </View>
  );
}
