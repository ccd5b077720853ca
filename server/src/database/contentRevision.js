/**
 * Returns the counter that every import increments.
 */
export async function selectContentRevision(pool) {
  const { rows } = await pool.query('SELECT revision FROM content_revision');

  return rows[0].revision;
}
