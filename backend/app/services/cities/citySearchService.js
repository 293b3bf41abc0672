import { roundCoordinates } from '@noonring/core';
import { ApiError } from '../../errors.js';
import { findCitiesByNames, findCitiesByPrefix, findCitiesBySimilarity } from '../../models/cityModel.js';
import { foldName } from './foldName.js';
import { getCountryName, getQualifiers } from './qualifiers.js';
import { getAreaKey } from './searchKeys.js';

const SUGGESTION_COUNT = 8;
// Several spellings of one city can match, so more rows are read than suggested.
const CANDIDATE_COUNT = 60;
const EXACT_MATCH_FACTOR = 10;
const RESERVED_EXACT_MATCH_COUNT = 2;
const ALTERNATE_PREFIX_FACTOR = 1 / 10;
const TYPO_FACTOR = 1 / 20;
const LIKELY_TYPO_RATIO = 2;
// Text this long is very unlikely to match a city by accident.
const UNAMBIGUOUS_LENGTH = 10;
const MAX_TYPO_SPLIT_COUNT = 3;
const TYPO_LENGTH_RANGE = { min: 4, max: 24 };
const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz '];

/** Maps each leading run of words in `foldedText`, a possible name, to the qualifier that remains. */
function splitQualifiers(foldedText) {
  const words = foldedText.split(' ');
  return new Map(
    words.map((word, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join('')]),
  );
}

/** Returns the strings that are one deletion, transposition, substitution or insertion from `name`. */
function getSingleEdits(name) {
  const characters = [...name];
  const edits = [...characters, ''].flatMap((character, index) => {
    const head = characters.slice(0, index).join('');
    const [nextCharacter = '', ...rest] = characters.slice(index + 1);
    const tail = nextCharacter + rest.join('');
    return [
      head + tail,
      head + nextCharacter + character + rest.join(''),
      ...TYPO_ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + character + tail]),
    ];
  });
  return edits.filter((edit) => edit !== name);
}

function hasQualifierPrefix(city, prefix) {
  return prefix === '' || getQualifiers(city).some((qualifier) => qualifier.startsWith(prefix));
}

function scaleWeight(match, factor) {
  return { ...match, weight: match.weight * factor };
}

function sortByWeight(matches) {
  return matches.toSorted((first, second) => second.weight - first.weight);
}

/** Keeps the first of the matches that a user could not tell apart. */
function removeDuplicates(matches) {
  const labels = new Set();
  return matches.filter(({ name, region, countryCode }) => {
    const label = `${name}\n${region}\n${countryCode}`;
    return !labels.has(label) && labels.add(label);
  });
}

function toSuggestion(city) {
  const { id, name, region, countryCode } = city;
  return { id, name, region, country: getCountryName(countryCode), ...roundCoordinates(city) };
}

export function createCitySearchService({ database }) {
  /** Returns the cities whose whole name starts `foldedText`, each with the `qualifier` that follows. */
  async function findNameMatches(foldedText) {
    const qualifiers = splitQualifiers(foldedText);
    const matches = await findCitiesByNames(database, [...qualifiers.keys()]);
    return matches.map((match) => ({ ...match, qualifier: qualifiers.get(match.matchedName) }));
  }

  async function findPrefixMatches(prefix) {
    const findMatches = (isProminentOnly) =>
      findCitiesByPrefix(database, prefix, { isProminentOnly, limit: CANDIDATE_COUNT });
    const prominentMatches = removeDuplicates(await findMatches(true));
    const matches = prominentMatches.length >= SUGGESTION_COUNT ? prominentMatches : await findMatches(false);
    // A suggestion whose displayed name does not start with the text looks like a mistake.
    return matches.map((city) =>
      foldName(city.name).startsWith(prefix) ? city : scaleWeight(city, ALTERNATE_PREFIX_FACTOR),
    );
  }

  /** "Bali" and "Portugal" list their large cities. "Lisbon", also a region, means the city in it. */
  async function findAreaMatches(foldedText, bestExactMatch) {
    const matches = await findCitiesByNames(database, [getAreaKey(foldedText)], SUGGESTION_COUNT);
    if (matches.some(({ id }) => id === bestExactMatch?.id)) return [];
    return matches.map((city) => ({
      ...city,
      weight: Math.min(city.weight, bestExactMatch?.weight ?? Infinity),
    }));
  }

  /** Tries the longest possible name first and stops at the first that has matches. */
  async function findTypoMatches(foldedText) {
    for (const [name, qualifier] of [...splitQualifiers(foldedText)]
      .reverse()
      .slice(0, MAX_TYPO_SPLIT_COUNT)) {
      if (name.length < TYPO_LENGTH_RANGE.min || name.length > TYPO_LENGTH_RANGE.max) continue;
      const candidates = await findCitiesByNames(database, getSingleEdits(name));
      const matches = candidates.filter((city) => hasQualifierPrefix(city, qualifier));
      if (matches.length > 0) return matches.map((city) => scaleWeight(city, TYPO_FACTOR));
    }
    return [];
  }

  /** A misspelling of a large city can equal an alternate name of a smaller one. */
  async function isLikelyTypo({ id, name, matchedName, population }) {
    if (foldName(name) === matchedName) return false;
    const [neighbor] = await findCitiesByNames(database, getSingleEdits(matchedName), 1);
    return neighbor?.weight > (population + 1) * LIKELY_TYPO_RATIO && neighbor.id !== id;
  }

  /** Returns the city that `text` names exactly. It never guesses: a misspelt name is `city_not_found`. */
  async function findCity(text) {
    const city = (await findNameMatches(foldName(text))).find(
      (match) => match.qualifier === '' || getQualifiers(match).includes(match.qualifier),
    );
    if (city && !(await isLikelyTypo(city))) return city;
    throw new ApiError('city_not_found', 'city: No match. GET /cities?query= lists suggestions.');
  }

  async function rankCities(foldedText) {
    const nameMatches = (await findNameMatches(foldedText)).filter((city) =>
      hasQualifierPrefix(city, city.qualifier),
    );
    const exactMatches = removeDuplicates(nameMatches).map((city) => scaleWeight(city, EXACT_MATCH_FACTOR));
    const otherMatches = await Promise.all([
      findPrefixMatches(foldedText),
      findAreaMatches(foldedText, exactMatches[0]),
    ]);
    const matches = removeDuplicates(sortByWeight([...exactMatches, ...otherMatches.flat()]));
    if (matches.length >= SUGGESTION_COUNT) {
      // A village typed in full stays listed even if its name starts many larger ones.
      return matches.toSpliced(
        SUGGESTION_COUNT - RESERVED_EXACT_MATCH_COUNT,
        0,
        ...exactMatches.slice(0, RESERVED_EXACT_MATCH_COUNT),
      );
    }
    const isUnambiguous = foldedText.length >= UNAMBIGUOUS_LENGTH || exactMatches[0]?.qualifier.length > 1;
    if (matches.length > 0 && isUnambiguous) return matches;
    // A correction is listed only if it is far better known than what the text already matches.
    // Only the best one precedes those matches, so they cannot be pushed off the list.
    const bestWeight = matches[0]?.weight ?? 0;
    const typoMatches = (await findTypoMatches(foldedText)).filter(({ weight }) => weight > bestWeight);
    if (matches.length + typoMatches.length > 0) return typoMatches.toSpliced(1, 0, ...matches);
    return findCitiesBySimilarity(database, foldedText, CANDIDATE_COUNT);
  }

  async function suggestCities(text) {
    const foldedText = foldName(text);
    if (foldedText === '') return [];
    return removeDuplicates(await rankCities(foldedText))
      .slice(0, SUGGESTION_COUNT)
      .map(toSuggestion);
  }

  return { findCity, suggestCities };
}
