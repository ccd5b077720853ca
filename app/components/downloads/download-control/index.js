import { useState } from 'react';
import { View } from 'react-native';

import Pressable from 'components/common/pressable';
import ProgressBar from 'components/common/progress-bar';
import Text from 'components/common/text';
import DownloadSheet from 'components/downloads/download-sheet';
import { useDownload } from 'hooks/useDownload';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import { getControlContent } from './content';
import createStyles from './styles';

const FILLED_TONE = { content: 'onPrimary', container: 'primary' };

/** A tray button for the download of `forest`, or of `trail` alone. `isPrimary` fills it until a download exists. */
export default function DownloadControl({ forest, trail, isPrimary = false, style }) {
  const styles = useStyles(createStyles);
  const { colors, sizes, tones } = useTheme();
  const download = useDownload(forest, trail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { icon: Icon, tone, label, detail, onPress = () => setIsSheetOpen(true) } = getControlContent(download);
  const { container, content } = isPrimary && download.status === 'notDownloaded' ? FILLED_TONE : tones[tone];

  return (
    <>
      <Pressable
        aria-label={detail ? `${label}, ${detail}` : label}
        style={[styles.button, { backgroundColor: colors[container] }, style]}
        onPress={onPress}
      >
        <Icon color={colors[content]} size={sizes.icon} style={styles.icon} />
        <View style={styles.lines}>
          <Text color={content} font="semiBold" style={styles.label}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" color={content}>
              {detail}
            </Text>
          ) : (
            <ProgressBar progress={download.progress} label={label} style={styles.progressBar} />
          )}
        </View>
      </Pressable>
      {isSheetOpen && <DownloadSheet download={download} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
