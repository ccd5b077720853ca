import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from 'components/common/button';
import { useRequestLocation } from 'hooks/useRequestLocation';
import { selectIsWalking, startWalk, stopWalk } from 'store/tracking';

export default function WalkButton({ isTrailClosed }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isWalking = useSelector(selectIsWalking);
  const requestLocation = useRequestLocation();

  async function handleStart() {
    if (await requestLocation()) {
      dispatch(startWalk());
    }
  }

  if (isWalking) {
    return (
      <Button icon={Square} label={t('trail.stopWalk')} variant="destructive" onPress={() => dispatch(stopWalk())} />
    );
  }

  return <Button icon={Play} label={t('trail.startWalk')} disabled={isTrailClosed} onPress={handleStart} />;
}
