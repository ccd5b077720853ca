export const KESWICK = { lat: 54.6013, lng: -3.1347 };

/** Opens Forest detail from Nearby, through a search for `forestName`. */
export async function openForest(app, forestName) {
  await app.screen.getByRole('searchbox').fill(forestName);
  await app.screen.getByRole('heading', { name: 'Forests', exact: true }).waitFor();
  await app.pressButton(forestName);
  await app.screen.getByRole('button', { name: 'Directions', exact: true }).waitFor();
}

/** Leaves each request that matches `urlPattern` unanswered. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}
