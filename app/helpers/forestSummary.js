import { convertClosuresToNotices } from 'helpers/notices';

function isForestClosure(notice) {
  return notice.severity === 'closed' && notice.trailId === null;
}

/** Returns the full record `forest` with the hours and closures of its newer `summary` from the forest list. */
export function applyForestSummary(forest, { openingHours, closures }) {
  const knownClosures = forest.notices.filter(isForestClosure);
  const otherNotices = forest.notices.filter(notice => !isForestClosure(notice));

  // A closure in a summary has no body.
  const closureNotices = convertClosuresToNotices(closures).map(notice => ({
    ...notice,
    body:
      knownClosures.find(({ title, startsAt }) => title === notice.title && startsAt === notice.startsAt)?.body ?? null
  }));

  return { ...forest, openingHours, closures, notices: [...closureNotices, ...otherNotices] };
}
