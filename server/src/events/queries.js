// Requires the aliases "event" and "forest".
export const EVENT_COLUMNS = `
  event.id,
  event.forest_id AS "forestId",
  forest.name AS "forestName",
  event.title,
  event.category,
  format_instant(event.starts_at) AS "startsAt",
  format_instant(event.ends_at) AS "endsAt",
  event.description,
  event.price_note AS "priceNote",
  event.booking_url AS "bookingUrl",
  event.cancelled`;

export async function selectEvents(pool, { now, from, to, forestId, category, area, limit, offset }) {
  // The statement is not prepared, so that PostgreSQL drops the absent filters before it chooses an index.
  const { rows } = await pool.query(
    `SELECT ${EVENT_COLUMNS}
     FROM events AS event
     JOIN forests AS forest ON forest.id = event.forest_id
     WHERE event.ends_at >= $1
       AND ($2::timestamptz IS NULL OR event.ends_at > $2)
       AND ($3::timestamptz IS NULL OR event.starts_at < $3)
       AND ($4::text IS NULL OR event.forest_id = $4)
       AND ($5::text IS NULL OR event.category = $5)
       AND ($6::float8 IS NULL OR event.forest_id IN (
         SELECT id FROM forests WHERE lat BETWEEN $6 AND $7 AND get_distance_km(lat, lng, $8, $9) <= $10
       ))
     ORDER BY event.starts_at, event.id
     LIMIT $11 OFFSET $12`,
    [now, from, to, forestId, category, area?.minLat, area?.maxLat, area?.lat, area?.lng, area?.radiusKm, limit, offset]
  );

  return rows;
}
