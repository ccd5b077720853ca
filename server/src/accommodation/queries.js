const ACCOMMODATION_COLUMNS = 'id, type, name, forest_id AS "forestId", lat, lng, booking_url AS "bookingUrl"';

export async function selectAccommodation(pool) {
  const { rows } = await pool.query(`SELECT ${ACCOMMODATION_COLUMNS} FROM accommodation ORDER BY name, id`);

  return rows;
}

export async function selectAccommodationInArea(pool, area) {
  const { rows } = await pool.query(
    `SELECT ${ACCOMMODATION_COLUMNS}
     FROM accommodation
     WHERE lat BETWEEN $1 AND $2 AND get_distance_km(lat, lng, $3, $4) <= $5
     ORDER BY get_distance_km(lat, lng, $3, $4), id`,
    [area.minLat, area.maxLat, area.lat, area.lng, area.radiusKm]
  );

  return rows;
}
