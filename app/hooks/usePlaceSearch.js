import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';

import { getPlacesQuery } from 'api/queries';
import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_MS = 250;
const EMPTY_SEARCH = { text: '', place: null, isSubmitted: false };

function isSearchable(text) {
  return [...text].length >= MIN_SEARCH_LENGTH;
}

/**
 * Holds the state of a town or postcode search. `place` is the selected place or null, `isSearching` is true while
 * `results` should be shown, and `fieldProps` are for a SearchField.
 */
export function usePlaceSearch() {
  const { api } = useServices();
  const [{ text, place, isSubmitted }, setSearch] = useState(EMPTY_SEARCH);
  const searchText = text.trim();
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_MS);
  const isSearching = place === null && isSearchable(searchText);

  // The query key is the current text, so a late response for earlier text is never shown.
  const results = useLiveQuery({
    ...getPlacesQuery(api, searchText),
    enabled: isSearching && (isSubmitted || searchText === debouncedText)
  });

  function setPlace(selectedPlace) {
    setSearch({ ...EMPTY_SEARCH, text: selectedPlace.name, place: selectedPlace });
  }

  function selectPlace(selectedPlace) {
    Keyboard.dismiss();
    setPlace(selectedPlace);
  }

  // Submitting selects the best result when it arrives. A fuzzy match may be the wrong place, so it needs a press.
  const bestPlace = results.data?.[0];
  if (isSubmitted && bestPlace && !bestPlace.isFuzzyMatch) {
    setPlace(bestPlace);
  }

  return {
    searchText,
    place,
    isSearching,
    results,
    selectPlace,
    fieldProps: {
      value: text,
      onChangeText: newText => setSearch({ ...EMPTY_SEARCH, text: newText }),
      onSubmitEditing: () => setSearch(search => ({ ...search, isSubmitted: search.place === null }))
    }
  };
}
