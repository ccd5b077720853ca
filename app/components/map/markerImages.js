export const SITE_IMAGES = {
  forest: require('assets/markers/forest.png'),
  cabin: require('assets/markers/cabin.png'),
  camping: require('assets/markers/camping.png')
};

export const SELECTED_SITE_IMAGES = {
  forest: require('assets/markers/forest-selected.png'),
  cabin: require('assets/markers/cabin-selected.png'),
  camping: require('assets/markers/camping-selected.png')
};

export const POSITION_IMAGES = {
  current: require('assets/markers/position.png'),
  stale: require('assets/markers/position-stale.png')
};

// The last image reads "10+".
const MAX_CLUSTER_IMAGE_COUNT = 10;
const CLUSTER_IMAGES = {
  2: require('assets/markers/cluster-2.png'),
  3: require('assets/markers/cluster-3.png'),
  4: require('assets/markers/cluster-4.png'),
  5: require('assets/markers/cluster-5.png'),
  6: require('assets/markers/cluster-6.png'),
  7: require('assets/markers/cluster-7.png'),
  8: require('assets/markers/cluster-8.png'),
  9: require('assets/markers/cluster-9.png'),
  10: require('assets/markers/cluster-10.png')
};

export function getClusterImage(siteCount) {
  return CLUSTER_IMAGES[Math.min(siteCount, MAX_CLUSTER_IMAGE_COUNT)];
}
