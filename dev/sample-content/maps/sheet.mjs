// Drawing units. A sheet is about as wide as a phone is in points.
export const SHEET_WIDTH = 420;
export const SHEET_HEIGHT = 480;

// The route stays clear of the status bar, the app's map buttons and the legend.
const ROUTE_AREA = { centreX: 210, centreY: 222, width: 270, height: 252 };

/** Returns the extent in metres of a sheet that frames the route, and conversions to and from its units. */
export function createSheet(route) {
  const xValues = route.map(([x]) => x);
  const yValues = route.map(([, y]) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];

  const metresPerUnit = Math.max((maxX - minX) / ROUTE_AREA.width, (maxY - minY) / ROUTE_AREA.height);
  const west = (minX + maxX) / 2 - ROUTE_AREA.centreX * metresPerUnit;
  const north = (minY + maxY) / 2 + ROUTE_AREA.centreY * metresPerUnit;

  return {
    metresPerUnit,
    west,
    north,
    east: west + SHEET_WIDTH * metresPerUnit,
    south: north - SHEET_HEIGHT * metresPerUnit,
    toUnits: ([x, y]) => [(x - west) / metresPerUnit, (north - y) / metresPerUnit],
    toMetres: ([x, y]) => [west + x * metresPerUnit, north - y * metresPerUnit]
  };
}
