import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import IconButton from 'components/common/icon-button';
import { useNavigation } from 'hooks/useNavigation';

/** The back button of a screen without a top bar. */
export default function BackButton({ variant = 'floating' }) {
  const { t } = useTranslation();
  const { popScreen } = useNavigation();

  return (
    <IconButton
      icon={ChevronLeft}
      iconProps={{ size: 24 }}
      label={t('common.back')}
      variant={variant}
      onPress={popScreen}
    />
  );
}
