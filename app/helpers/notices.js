import sortBy from 'lodash/sortBy';

const SEVERITY_ORDER = ['closed', 'warning', 'info'];

function hasNoticeEnded(notice, now) {
  return notice.endsAt !== null && new Date(notice.endsAt) <= now;
}

/** `notice` is a notice or a closure. */
export function isNoticeActive(notice, now) {
  return new Date(notice.startsAt) <= now && !hasNoticeEnded(notice, now);
}

/** Returns the notices that have not ended: active ones first, then by severity and start time. */
export function getVisibleNotices(notices, now) {
  return sortBy(
    notices.filter(notice => !hasNoticeEnded(notice, now)),
    [notice => !isNoticeActive(notice, now), notice => SEVERITY_ORDER.indexOf(notice.severity), 'startsAt']
  );
}

/** Returns the notices on the trail with `trailId` and those on its whole forest. */
export function getTrailNotices(notices, trailId) {
  return notices.filter(notice => notice.trailId === null || notice.trailId === trailId);
}

export function isTrailClosed(notices, trailId, now) {
  return getTrailNotices(notices, trailId).some(notice => notice.severity === 'closed' && isNoticeActive(notice, now));
}

/** Converts the `closures` of a forest summary to notices, for a forest whose full record is not available. */
export function convertClosuresToNotices(closures) {
  return closures.map((closure, index) => ({ ...closure, id: `closure-${index}`, severity: 'closed', trailId: null }));
}
