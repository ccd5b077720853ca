import sortBy from 'lodash/sortBy';
import Route from 'lucide-react-native/icons/route';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import PreviewLink from 'components/map/preview-link';
import SiteRow from 'components/map/site-row';
import { findHostForests, sortSites } from 'helpers/mapSites';
import { useForests } from 'hooks/useForests';
import { useNow } from 'hooks/useNow';
import { useOpenForest } from 'hooks/useOpenForest';
import { usePosition } from 'hooks/usePosition';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The card for a pressed pin: its `sites`, a link to the forest that a stay is in, and one to any of `overlays`. */
export default function SitePreview({ sites, overlays, onShowOverlay }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { forests } = useForests();
  const { position } = usePosition();
  const now = useNow();
  const openForest = useOpenForest();

  const forestIds = sites.filter(site => site.type === 'forest').map(site => site.record.id);
  const overlay = overlays.find(({ forestId }) => forestIds.includes(forestId));

  return (
    <View aria-live="polite" style={styles.card} testID="site-preview">
      <ScrollView
        key={sites[0].id}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.rows}
        style={styles.scrollView}
      >
        {sortBy(sortSites(sites, position), site => site.type !== 'forest').map(site => (
          <SiteRow key={site.id} site={site} now={now} style={styles.row} />
        ))}
        {findHostForests(sites, forests).map(({ id, name }) => (
          <PreviewLink
            key={id}
            icon={Trees}
            style={styles.row}
            title={t('map.hostForest', { name })}
            onPress={() => openForest(id)}
          />
        ))}
        {overlay && (
          <PreviewLink
            icon={Route}
            style={styles.row}
            title={t('map.showTrailMaps')}
            onPress={() => onShowOverlay(overlay)}
          />
        )}
      </ScrollView>
    </View>
  );
}
