import { useState } from 'react';

import SiteList from 'components/map/site-list';
import SiteMap from 'components/map/site-map';
import { SITE_TYPES } from 'config/map';
import { usePlatform } from 'hooks/usePlatform';
import { useSites } from 'hooks/useSites';

export default function MapScreen() {
  const { isMapAvailable } = usePlatform().config;
  const [isListShown, setIsListShown] = useState(false);
  const [camera, setCamera] = useState(null);
  const [types, setTypes] = useState(SITE_TYPES);
  const siteList = useSites(types);
  const siteProps = { siteList, types, onTypesChange: setTypes };

  function showList(currentCamera) {
    setCamera(currentCamera);
    setIsListShown(true);
  }

  if (!isMapAvailable) {
    return <SiteList {...siteProps} />;
  }
  if (isListShown) {
    return <SiteList {...siteProps} mapCentre={camera} onShowMap={() => setIsListShown(false)} />;
  }

  return <SiteMap {...siteProps} savedCamera={camera} onCameraChange={setCamera} onShowList={showList} />;
}
