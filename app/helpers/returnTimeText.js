import { distance } from '@turf/distance';
import i18next from 'i18next';

import { formatTime } from 'helpers/format';
import { estimateReturn, findStartWindow } from 'helpers/returnTime';
import { countCalendarDays, formatUkInstant, getUkDate } from 'helpers/ukTime';

const DAY_CONTEXTS = ['today', 'tomorrow'];
const MAX_LOOP_GAP_KM = 0.3;

/** @typedef {{ title: string, message: string, isWarning: boolean }} ReturnAdvice */

function isOneWay({ route }) {
  return route !== null && distance(route[0], route.at(-1)) > MAX_LOOP_GAP_KM;
}

function formatEstimate(trail, returnsAt) {
  return i18next.t(isOneWay(trail) ? 'returnTime.atEndBy' : 'returnTime.backBy', { time: formatTime(returnsAt) });
}

function formatDeadline({ kind, at }, now) {
  return i18next.t(`returnTime.deadline.${kind}`, { context: at > now ? 'future' : 'past', time: formatTime(at) });
}

function formatLatestStart({ date, latestStart }, now) {
  return i18next.t('returnTime.latestStart', {
    context: DAY_CONTEXTS[countCalendarDays(getUkDate(now), date)],
    weekday: formatUkInstant(latestStart, 'EEEE'),
    time: formatTime(latestStart)
  });
}

function formatMessage({ trail, deadlines, startWindow, now }) {
  const sentences = [
    ...deadlines.map(deadline => formatDeadline(deadline, now)),
    startWindow && formatLatestStart(startWindow, now),
    isOneWay(trail) && i18next.t('returnTime.oneWay')
  ];

  return sentences.filter(Boolean).join(' ');
}

/** @returns {ReturnAdvice} For a visitor on `trail` with `remainingMin` to walk. */
export function getWalkingAdvice(forest, trail, remainingMin, now) {
  const { returnsAt, firstDeadline, missedDeadlines } = estimateReturn(forest, trail, remainingMin, now);
  const estimate = formatEstimate(trail, returnsAt);

  if (missedDeadlines.length === 0) {
    return { title: estimate, message: formatMessage({ trail, deadlines: [firstDeadline], now }), isWarning: false };
  }

  return {
    title: i18next.t(`returnTime.late.${firstDeadline.kind}`, { estimate }),
    message: formatMessage({ trail, deadlines: missedDeadlines, now }),
    isWarning: true
  };
}

/** @returns {ReturnAdvice} For a visitor who has not yet set off on `trail`. */
export function getPlanningAdvice(forest, trail, now) {
  const { returnsAt, firstDeadline, missedDeadlines } = estimateReturn(forest, trail, trail.durationMin, now);
  const startWindow = findStartWindow(forest, trail, now);
  const message = formatMessage({ trail, deadlines: [firstDeadline], startWindow, now });

  if (startWindow?.date !== getUkDate(now)) {
    const context = missedDeadlines[0]?.kind;

    return { title: i18next.t('returnTime.notEnoughTime', { context }), message, isWarning: true };
  }

  const title =
    now < startWindow.earliestStart
      ? i18next.t('returnTime.earliestStart', { time: formatTime(startWindow.earliestStart) })
      : i18next.t('returnTime.startNow', { estimate: formatEstimate(trail, returnsAt) });

  return { title, message, isWarning: false };
}
