import { cityQuerySchema } from '@noonring/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useActions } from '../stores/hooks';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { TextField } from './TextField';
import { describeRequestError } from './useRequest';

const DEBOUNCE_DELAY_MS = 200;
const MIN_QUERY_LENGTH = 2;

/** Returns the latest `{ query, cities, error }`. A change of `attemptCount` repeats the search. */
function useCityResults(query, attemptCount) {
  const { searchCities } = useActions();
  const [results, setResults] = useState({ query: null, cities: [] });

  useEffect(() => {
    if (query === null) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      const outcome = await searchCities(query, controller.signal).then(
        (cities) => ({ cities }),
        (error) => ({ cities: [], error: describeRequestError(error) }),
      );
      if (!controller.signal.aborted) setResults({ query, ...outcome });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [query, attemptCount, searchCities]);

  return results;
}

/** The user always picks from the suggestions, so a typo never selects another city. */
export function CitySearch({ onSelect, autoFocus }) {
  const [text, setText] = useState('');
  const [attemptCount, setAttemptCount] = useState(0);
  const parsed = text.trim().length >= MIN_QUERY_LENGTH ? v.safeParse(cityQuerySchema, text) : null;
  const query = parsed?.success ? parsed.output : null;
  const results = useCityResults(query, attemptCount);
  const isCurrent = results.query === query;
  const error = parsed?.issues?.[0].message ?? (isCurrent ? results.error : undefined);

  return (
    <View style={styles.search}>
      <TextField
        label="City"
        icon="search-outline"
        placeholder="Town or city"
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => setAttemptCount(attemptCount + 1)}
      />
      {query !== null && !error && (
        <Card aria-live="polite" style={styles.results}>
          {results.cities.map((city) => (
            <ListRow
              key={city.id}
              icon="location-outline"
              label={city.name}
              description={[city.region, city.country].filter(Boolean).join(', ')}
              onPress={() => onSelect(city)}
            />
          ))}
          {results.cities.length === 0 && (
            <Text tone="textSecondary">
              {isCurrent
                ? `Nothing found for “${query}”. Check the spelling or try a larger town nearby.`
                : 'Searching…'}
            </Text>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: 10 },
  results: { paddingVertical: 10 },
});
