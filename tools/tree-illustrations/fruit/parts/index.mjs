// Every kind of part but LEAF takes x, y, z, heading, pitch and scale, relative to the part that it grows from.
export { BLADE } from './blade.mjs';
export { CLUSTER } from './cluster.mjs';
export { GROUP, WHORL } from './group.mjs';
export { LEAF } from './leaf.mjs';
export { PROFILES } from './profile.mjs';
export { SOLID } from './solid.mjs';
export { STEM } from './stem.mjs';
export { TUFT } from './tuft.mjs';
