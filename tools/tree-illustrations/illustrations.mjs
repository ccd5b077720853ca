import bark from './bark/index.mjs';
import bud from './bud/index.mjs';
import fruit from './fruit/index.mjs';
import leaf from './leaf/index.mjs';
import silhouette from './silhouette/index.mjs';

// Each kind is a list of { imageUrl, draw(context, random), sizePx?, quality?, alphaQuality? }.
// imageUrl is relative to app/assets/.
export const ILLUSTRATIONS_BY_KIND = { leaf, silhouette, fruit, bark, bud };
