import { TRAIT_COLUMNS, treesTable } from './tables/trees.js';

const IMAGE_KINDS = ['leaf', 'bark', 'fruit', 'silhouette'];

function toCamelCase(columnName) {
  return columnName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

function splitTraits(valuesByColumn) {
  const traits = {};
  const traitVariants = {};

  for (const columnName of TRAIT_COLUMNS) {
    const [typicalValue, ...variants] = valuesByColumn[columnName] ?? [];
    if (typicalValue) {
      traits[toCamelCase(columnName)] = typicalValue;
    }
    if (variants.length > 0) {
      traitVariants[toCamelCase(columnName)] = variants;
    }
  }

  return { traits, traitVariants };
}

/** Returns the stored trees, ordered by id, as the app bundles them. Image paths are relative to app/assets. */
export async function exportTrees(pool) {
  const { rows } = await pool.query(`SELECT ${treesTable.recordColumns.join(', ')} FROM trees ORDER BY id`);

  return rows.map(tree => ({
    id: tree.id,
    commonName: tree.common_name,
    latinName: tree.latin_name,
    leafType: tree.leaf_type,
    ...splitTraits(tree.traits),
    imageUrls: Object.fromEntries(IMAGE_KINDS.map(kind => [kind, `trees/${tree.id}/${kind}.webp`])),
    facts: tree.facts,
    hazard: tree.hazard,
    isNative: tree.is_native,
    identificationHint: tree.identification_hint,
    similarSpecies: tree.similar_species
  }));
}
