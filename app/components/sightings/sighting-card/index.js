import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import Card from 'components/common/card';
import IconButton from 'components/common/icon-button';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import Illustration from 'components/trees/illustration';
import { formatSightingDate } from 'helpers/sightings';
import { getTree } from 'helpers/treeCatalog';
import { useDialogs } from 'hooks/useDialogs';
import { useNavigation } from 'hooks/useNavigation';
import { useOpenTree } from 'hooks/useOpenTree';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';
import { removeSighting } from 'store/sightings';

import createStyles from './styles';

export default function SightingCard({ sighting, forestName }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { pushScreen } = useNavigation();
  const openTree = useOpenTree();
  const { commonName: name, imageUrls } = getTree(sighting.treeId);
  const date = formatSightingDate(sighting.seenAt);

  function editSighting() {
    pushScreen(SCREENS.sightingForm, { sightingId: sighting.id }, { title: t('sightingForm.editTitle') });
  }

  async function deleteSighting() {
    const isConfirmed = await confirmAction({
      title: t('sightings.deleteTitle'),
      message: t('sightings.deleteMessage', { name, date }),
      confirmLabel: t('sightings.deleteConfirm'),
      isDestructive: true
    });

    if (isConfirmed) {
      dispatch(removeSighting(sighting.id));
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Illustration imageUrl={imageUrls.leaf} size={56} />}
        title={name}
        subtitle={forestName}
        onPress={() => openTree(sighting.treeId)}
      />
      {sighting.note !== '' && <Text style={styles.note}>{sighting.note}</Text>}
      <View style={styles.footer}>
        <Text variant="secondary" style={styles.date}>
          {date}
        </Text>
        <IconButton icon={Pencil} label={t('sightings.edit', { name })} variant="plain" onPress={editSighting} />
        <IconButton icon={Trash} label={t('sightings.delete', { name })} variant="plain" onPress={deleteSighting} />
      </View>
    </Card>
  );
}
