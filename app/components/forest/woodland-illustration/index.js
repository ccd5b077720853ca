import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { createWoodlandScene, SCENE_HEIGHT, SCENE_WIDTH } from './scene';

function WoodlandIllustration({ seedText }) {
  const { palette, sun, ridgePaths } = createWoodlandScene(seedText);
  const gradientId = useId();

  return (
    <Svg
      aria-hidden
      height="100%"
      width="100%"
      preserveAspectRatio="xMidYMax slice"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="0.6">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="1" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${gradientId})`} height={SCENE_HEIGHT} width={SCENE_WIDTH} />
      <Circle fill={palette.sun} {...sun} />
      {ridgePaths.map((path, index) => (
        <Path key={index} d={path} fill={palette.layers[index]} fillRule="nonzero" />
      ))}
    </Svg>
  );
}

export default memo(WoodlandIllustration);
