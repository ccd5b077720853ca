import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import IconButton from 'components/common/icon-button';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import DownloadSheet from 'components/downloads/download-sheet';
import DownloadStatus from 'components/downloads/download-status';
import { getPrimaryAction } from 'components/downloads/downloadActions';
import { useDownload } from 'hooks/useDownload';
import { useStyles } from 'hooks/useStyles';
import { isAvailableOffline } from 'store/downloads';

import createStyles from './styles';

// Below this width at the default text size, two buttons side by side leave too little room for the name.
const MIN_WIDE_LAYOUT_WIDTH = 360;

/** A forest, or the map of one `trail`, with its download's status and actions. */
export default function DownloadRow({ forest, trail, isWithdrawn = false, leading, extraOptions, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const download = useDownload(forest, trail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { name } = download;
  const isStored = isAvailableOffline(download);
  const action = isWithdrawn ? null : getPrimaryAction(download);

  // The buttons are siblings of ListRow, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.row}>
      <ListRow leading={leading} title={name} trailing={false} style={styles.summary} onPress={onPress}>
        {(isStored || !isWithdrawn) && <DownloadStatus download={download} />}
        {isStored && download.status === 'failed' && <Text variant="secondary">{t('downloads.stillAvailable')}</Text>}
        {isWithdrawn && (
          <Text variant="secondary" color="warning" font="semiBold">
            {t('downloads.failures.withdrawn.label')}
          </Text>
        )}
      </ListRow>
      <View style={width / fontScale < MIN_WIDE_LAYOUT_WIDTH ? styles.buttonColumn : styles.buttonRow}>
        {action && (
          <IconButton
            icon={action.icon}
            label={t(`downloads.actions.${action.name}.namedLabel`, { name })}
            variant="secondary"
            onPress={action.onPress}
          />
        )}
        <IconButton
          icon={EllipsisVertical}
          label={t('downloads.optionsLabel', { name })}
          variant="plain"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <DownloadSheet
          download={download}
          isWithdrawn={isWithdrawn}
          extraOptions={extraOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
