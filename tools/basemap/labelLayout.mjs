const DOT_CLEARANCE_PX = 5;
const DOT_GAP_PX = 10;

/** Returns `[x, y]` offsets from a label's anchor to the centre of its text, in order of preference. */
function listTextOffsets({ widthPx, style: { sizePx, hasDot } }) {
  const above = [0, -0.8 * sizePx];
  const below = [0, 0.9 * sizePx];
  const sideOffsetPx = widthPx / 2 + DOT_GAP_PX;

  return hasDot ? [above, below, [sideOffsetPx, 0], [-sideOffsetPx, 0]] : [[0, 0], below, above];
}

function offsetLabel(label, [offsetX, offsetY]) {
  const { x, y, widthPx, style } = label;
  const textX = x + offsetX;
  const textY = y + offsetY;
  const box = {
    left: Math.min(x - DOT_CLEARANCE_PX, textX - widthPx / 2),
    right: Math.max(x + DOT_CLEARANCE_PX, textX + widthPx / 2),
    top: Math.min(y - DOT_CLEARANCE_PX, textY - style.sizePx / 2),
    bottom: Math.max(y + DOT_CLEARANCE_PX, textY + style.sizePx / 2)
  };

  return { ...label, textX, textY, box };
}

function getGapPx(box, other) {
  return Math.max(box.left - other.right, other.left - box.right, box.top - other.bottom, other.top - box.bottom);
}

function isInside(box, outer) {
  return box.left >= outer.left && box.right <= outer.right && box.top >= outer.top && box.bottom <= outer.bottom;
}

/**
 * Positions `labels` (`{ x, y, widthPx, style }`, most important first) and drops those that do not fit. One layout
 * serves a whole zoom level, so a label continues across tile edges, and none crosses the edge of `coverageBox`.
 */
export function layOutLabels(labels, coverageBox) {
  const positionedLabels = [];

  function hasSpace({ box, style }) {
    return isInside(box, coverageBox) && positionedLabels.every(other => getGapPx(box, other.box) >= style.marginPx);
  }

  for (const label of labels) {
    const positionedLabel = listTextOffsets(label)
      .map(offset => offsetLabel(label, offset))
      .find(hasSpace);

    if (positionedLabel) {
      positionedLabels.push(positionedLabel);
    }
  }

  return positionedLabels;
}
