import { useForest } from 'hooks/useForest';

/** Returns the result of useForest with `trail`, which is undefined unless the loaded forest has that trail. */
export function useTrail(forestId, trailId) {
  const forestQuery = useForest(forestId);

  return { ...forestQuery, trail: forestQuery.forest?.trails.find(trail => trail.id === trailId) };
}
