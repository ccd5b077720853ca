import { endInstantCell, startInstantCell } from '../cells/instants.js';
import { createChoiceCell } from '../cells/keywords.js';
import { idCell, lineCell, paragraphsCell } from '../cells/text.js';
import { defineTable } from './defineTable.js';
import { checkTimeOrder } from './rowChecks.js';

export const noticesTable = defineTable({
  name: 'notices',
  columns: {
    id: idCell,
    forest_id: idCell,
    severity: createChoiceCell(['info', 'warning', 'closed']),
    title: lineCell,
    starts_at: startInstantCell,
    ends_at: endInstantCell,
    body: paragraphsCell,
    trail_id: idCell
  },
  requiredColumns: ['id', 'forest_id', 'severity', 'title', 'starts_at'],
  checkRow: (row, errors) => checkTimeOrder(row, ['starts_at', 'ends_at'], errors)
});
