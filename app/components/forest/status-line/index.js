import Text from 'components/common/text';
import { STATUS_TONES } from 'components/forest/statusTones';
import { getOpeningStatus } from 'helpers/openingHours';
import { formatStatusLine } from 'helpers/openingHoursText';
import { useTheme } from 'hooks/useTheme';

export default function StatusLine({ forest, now }) {
  const { tones } = useTheme();
  const status = getOpeningStatus(forest, now);
  const { label, detail } = formatStatusLine(status, now);

  return (
    <Text variant="secondary">
      <Text variant="secondary" font="semiBold" color={tones[STATUS_TONES[status.state]].content}>
        {label}
      </Text>
      {detail && ` · ${detail}`}
    </Text>
  );
}
