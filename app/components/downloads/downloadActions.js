import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';

/** Returns the next step for a result of useDownload, or null when it is ready. `name` is a key of downloads.actions. */
export function getPrimaryAction({ status, startDownload, cancelDownload }) {
  switch (status) {
    case 'notDownloaded':
      return { name: 'download', icon: Download, onPress: startDownload };
    case 'queued':
    case 'downloading':
      return { name: 'cancel', icon: X, onPress: cancelDownload };
    case 'stale':
      return { name: 'update', icon: RefreshCw, onPress: startDownload };
    case 'failed':
      return { name: 'retry', icon: RotateCcw, onPress: startDownload };
    default:
      return null;
  }
}
