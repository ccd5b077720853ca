import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import IconButton from 'components/common/icon-button';
import { useFavourite } from 'hooks/useFavourite';
import { useTheme } from 'hooks/useTheme';

export default function FavouriteButton({ forest, style }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavourite(forest);

  return (
    <IconButton
      role="switch"
      aria-checked={isFavourite}
      icon={Star}
      iconProps={isFavourite ? { color: colors.primary, fill: colors.accent } : undefined}
      label={t('forest.favourite')}
      variant="floating"
      style={style}
      onPress={toggleFavourite}
    />
  );
}
