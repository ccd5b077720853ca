import i18next from 'i18next';

import { formatTime } from 'helpers/format';
import { estimateReturn, findStartWindow } from 'helpers/returnTime';
import { countCalendarDays, formatUkInstant, getUkDate } from 'helpers/ukTime';

const DAY_CONTEXTS = ['today', 'tomorrow'];

/** @typedef {{ title: string, message: string, isWarning: boolean }} ReturnAdvice */

function formatDeadlines(deadlines, now) {
  const formatDeadline = ({ kind, at }) =>
    i18next.t(`returnTime.deadline.${kind}`, { context: at > now ? 'future' : 'past', time: formatTime(at) });

  return deadlines.map(formatDeadline).join(' ');
}

function formatLatestStart(startWindow, now) {
  if (!startWindow) {
    return '';
  }

  return i18next.t('returnTime.latestStart', {
    context: DAY_CONTEXTS[countCalendarDays(getUkDate(now), startWindow.date)],
    weekday: formatUkInstant(startWindow.latestStart, 'EEEE'),
    time: formatTime(startWindow.latestStart)
  });
}

/** @returns {ReturnAdvice} For a visitor on the trail with `remainingMin` to walk. */
export function getWalkingAdvice(forest, remainingMin, now) {
  const { returnsAt, firstDeadline, missedDeadlines } = estimateReturn(forest, remainingMin, now);
  const time = formatTime(returnsAt);

  if (missedDeadlines.length === 0) {
    return {
      title: i18next.t('returnTime.backBy', { time }),
      message: formatDeadlines([firstDeadline], now),
      isWarning: false
    };
  }

  return {
    title: i18next.t(`returnTime.backLate.${firstDeadline.kind}`, { time }),
    message: formatDeadlines(missedDeadlines, now),
    isWarning: true
  };
}

/** @returns {ReturnAdvice} For a visitor who has not yet set off on a walk of `durationMin`. */
export function getPlanningAdvice(forest, durationMin, now) {
  const { returnsAt, firstDeadline, missedDeadlines } = estimateReturn(forest, durationMin, now);
  const startWindow = findStartWindow(forest, durationMin, now);
  const message = `${formatDeadlines([firstDeadline], now)} ${formatLatestStart(startWindow, now)}`.trim();

  if (startWindow?.date !== getUkDate(now)) {
    const context = missedDeadlines[0]?.kind;

    return { title: i18next.t('returnTime.notEnoughTime', { context }), message, isWarning: true };
  }

  const title =
    now < startWindow.earliestStart
      ? i18next.t('returnTime.earliestStart', { time: formatTime(startWindow.earliestStart) })
      : i18next.t('returnTime.startNow', { time: formatTime(returnsAt) });

  return { title, message, isWarning: false };
}
