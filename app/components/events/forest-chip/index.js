import Trees from 'lucide-react-native/icons/trees';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import ForestSheet from 'components/forest/forest-sheet';
import { useForests } from 'hooks/useForests';

export default function ForestChip({ forestId, onChange }) {
  const { t } = useTranslation();
  const { forests } = useForests();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forestName = forests.find(forest => forest.id === forestId)?.name ?? t('events.thisForest');

  return (
    <>
      <FilterChip
        role="button"
        icon={Trees}
        label={forestId === null ? t('events.allForests') : forestName}
        isSelected={forestId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ForestSheet
          value={forestId}
          noForestLabel={t('events.allForests')}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
