import { listTrailOverlays, selectDrawnOverlays } from 'helpers/trailOverlays';

const BOUNDS = { n: 55, s: 54, e: 1, w: 0 };
const FILE_URIS = { '/media/a.jpg': 'file:///a.jpg' };

const listOverlays = trails => listTrailOverlays(trails, url => FILE_URIS[url]);

describe('listTrailOverlays', () => {
  it('lists a map that two trails share once', () => {
    const trail = { mapFileUrl: '/media/a.jpg', mapBounds: BOUNDS };

    expect(listOverlays([trail, trail])).toMatchObject([{ uri: 'file:///a.jpg', bounds: BOUNDS }]);
  });

  it('omits a map without bounds', () => {
    expect(listOverlays([{ mapFileUrl: '/media/a.jpg', mapBounds: null }])).toEqual([]);
  });

  it('omits a map that is not downloaded', () => {
    expect(listOverlays([{ mapFileUrl: '/media/b.jpg', mapBounds: BOUNDS }])).toEqual([]);
  });
});

describe('selectDrawnOverlays', () => {
  /** Each map is one degree wide, and `westEdges` is keyed by URI. */
  function selectUris(westEdges, preferredUri = null) {
    const overlays = Object.entries(westEdges).map(([uri, w]) => ({ uri, bounds: { ...BOUNDS, w, e: w + 1 } }));

    return selectDrawnOverlays(overlays, preferredUri).map(({ uri }) => uri);
  }

  it('omits a map that overlaps an earlier one', () => {
    expect(selectUris({ first: 0, overlapping: 0.5, separate: 2 })).toEqual(['first', 'separate']);
  });

  it('lets the preferred map replace an earlier one', () => {
    expect(selectUris({ first: 0, overlapping: 0.5 }, 'overlapping')).toEqual(['overlapping']);
  });

  it('draws at most three maps', () => {
    expect(selectUris({ a: 0, b: 2, c: 4, d: 6 })).toEqual(['a', 'b', 'c']);
  });
});
