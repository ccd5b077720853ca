import tileManifest from 'assets/tileManifest.json';
import { usePlatform } from 'hooks/usePlatform';

/** The road map, or with `isCloseUp` the terrain, below the trail maps in `overlays`. */
export default function BaseLayers({ tileDirectory, isCloseUp, overlays }) {
  const { MapOverlay, MapTiles } = usePlatform().components;
  const tileSet = isCloseUp ? 'terrain' : 'roads';

  return (
    <>
      <MapTiles
        directory={`${tileDirectory}/${tileSet}`}
        maxNativeZoom={tileManifest.maxZooms[tileSet]}
        tileSizePx={tileManifest.tileSizePx}
      />
      {overlays.map(({ uri, bounds }) => (
        <MapOverlay key={uri} uri={uri} bounds={bounds} />
      ))}
    </>
  );
}
