import { lightTheme } from '../../app/config/theme.js';
import { writeScaledImages } from '../output.mjs';
import { drawMarker } from './drawMarker.mjs';

// The base map is light in both colour schemes.
const { colors } = lightTheme;

const SITE_STYLES = {
  forest: { icon: 'trees', color: colors.primary },
  cabin: { icon: 'house', color: colors.accommodationMarker },
  camping: { icon: 'tent', color: colors.accommodationMarker }
};
const CLUSTER_TEXTS = ['2', '3', '4', '5', '6', '7', '8', '9', '10+'];

const MARKERS = [
  ...Object.entries(SITE_STYLES).flatMap(([type, { icon, color }]) => [
    { name: type, diameterPt: 38, icon, color },
    { name: `${type}-selected`, diameterPt: 52, icon, color: colors.text }
  ]),
  ...CLUSTER_TEXTS.map(text => ({ name: `cluster-${parseInt(text)}`, diameterPt: 42, text, color: colors.primary })),
  { name: 'position', diameterPt: 20, color: colors.positionMarker, hasHalo: true },
  { name: 'position-stale', diameterPt: 20, color: colors.stalePositionMarker, hasHalo: true }
];

for (const marker of MARKERS) {
  await writeScaledImages(`app/assets/markers/${marker.name}`, scale => drawMarker(marker, scale));
}
