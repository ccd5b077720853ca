import { useForest } from 'hooks/useForest';

/** Returns the result of useForest with `trail`, which is undefined until the forest loads or if it has no such trail. */
export function useTrail(forestId, trailId) {
  const forestQuery = useForest(forestId);

  return { ...forestQuery, trail: forestQuery.forest?.trails.find(trail => trail.id === trailId) };
}
