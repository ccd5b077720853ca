import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { createWoodlandScene, SCENE_HEIGHT, SCENE_WIDTH } from './scene';

const FULL_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;
const SUBJECT_VIEW_HEIGHT = 170;
const SUBJECT_VIEW_BOX = `0 ${SCENE_HEIGHT - SUBJECT_VIEW_HEIGHT} ${SCENE_WIDTH} ${SUBJECT_VIEW_HEIGHT}`;
const SUBJECT_TRANSFORM = `translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT - 16})`;

/** A landscape that `seedText` determines. `subject` is an SVG component to draw in the centre of the foreground. */
function WoodlandIllustration({ seedText, subject: Subject }) {
  const { palette, sun, ridgePaths } = createWoodlandScene(seedText);
  const gradientId = useId();

  return (
    <Svg
      aria-hidden
      height="100%"
      width="100%"
      preserveAspectRatio="xMidYMax slice"
      viewBox={Subject ? SUBJECT_VIEW_BOX : FULL_VIEW_BOX}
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
      {Subject && (
        <G transform={SUBJECT_TRANSFORM}>
          <Subject />
        </G>
      )}
    </Svg>
  );
}

export default memo(WoodlandIllustration);
