import { endInstantCell, startInstantCell } from '../cells/instants.js';
import { createChoiceCell, flagCell } from '../cells/keywords.js';
import { idCell, lineCell, paragraphsCell, urlCell } from '../cells/text.js';
import { defineTable } from './defineTable.js';
import { checkTimeOrder } from './rowChecks.js';

export const eventsTable = defineTable({
  name: 'events',
  columns: {
    id: idCell,
    forest_id: idCell,
    title: lineCell,
    category: createChoiceCell(['family', 'walk', 'run', 'cycling', 'music', 'nature', 'other']),
    starts_at: startInstantCell,
    ends_at: endInstantCell,
    description: paragraphsCell,
    price_note: lineCell,
    booking_url: urlCell,
    cancelled: flagCell
  },
  requiredColumns: ['id', 'forest_id', 'title', 'category', 'starts_at', 'ends_at'],
  checkRow: (row, errors) => checkTimeOrder(row, ['starts_at', 'ends_at'], errors)
});
