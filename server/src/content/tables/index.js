import { accommodationTable } from './accommodation.js';
import { eventsTable } from './events.js';
import { forestsTable } from './forests.js';
import { noticesTable } from './notices.js';
import { openingRulesTable } from './openingRules.js';
import { trailsTable } from './trails.js';
import { treesTable } from './trees.js';

/** The tables whose records make up a forest's content version. */
export const VERSIONED_TABLES = [forestsTable, openingRulesTable, trailsTable, eventsTable, noticesTable];

export const TABLES = [...VERSIONED_TABLES, accommodationTable, treesTable];
