import {
  BASE_DURATION_MIN,
  HIGH_SPF,
  HIGH_SPF_BONUS_MIN,
  MIN_DURATION_MIN,
  SKIN_FACTORS,
  SWEAT_FACTOR,
  UNKNOWN_UV_FACTOR,
  UV_BANDS,
  UV_FACTORS,
} from '@noonring/core';
import { DISCLAIMER } from '../../components/disclaimer';
import { WEATHER_SOURCES } from '../../components/weatherSources';

const LICENCE_LINK = { label: 'Licence: CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

function describeFactor(percent) {
  if (percent === 100) return 'No change';
  return `${Math.abs(percent - 100)}% ${percent < 100 ? 'shorter' : 'longer'}`;
}

/** A section has a `heading` and any of `body`, `rows` (label and value pairs) and `links`. */
export const ARTICLES = [
  {
    id: 'timer',
    icon: 'calculator-outline',
    title: 'How the timer works',
    sections: [
      {
        heading: `It starts from ${BASE_DURATION_MIN} minutes`,
        body: `Health bodies advise reapplying at least every 2 hours. Noonring adjusts that for what you’re doing, the UV and your skin. A timer starts with ${MIN_DURATION_MIN} to ${BASE_DURATION_MIN} minutes, never more.`,
      },
      {
        heading: 'Water and sweat',
        body: `At the beach, at the pool or on a swim, the timer never outlasts the water resistance on the label, or ${MIN_DURATION_MIN} minutes without one. On a run or a hike it is ${describeFactor(SWEAT_FACTOR)}. Towelling off ends it.`,
      },
      {
        heading: 'UV',
        rows: [
          ...UV_BANDS.map(({ id, label, minUv }) => [
            `${label}, from ${minUv}`,
            describeFactor(UV_FACTORS[id]),
          ]),
          ['Unknown', describeFactor(UNKNOWN_UV_FACTOR)],
        ],
      },
      {
        heading: 'Skin and SPF',
        rows: [
          ...[1, 3, 5].map((skinType) => [
            `Types ${skinType} and ${skinType + 1}`,
            describeFactor(SKIN_FACTORS[skinType]),
          ]),
          [`SPF ${HIGH_SPF} or more`, `${HIGH_SPF_BONUS_MIN} min longer`],
        ],
      },
      {
        heading: 'Time indoors',
        body: '“I’m inside” pauses the timer. Sunscreen wears off indoors too, so a paused timer can’t run past 2 hours from when you applied.',
      },
    ],
  },
  {
    id: 'disclaimer',
    icon: 'medkit-outline',
    title: 'Disclaimer',
    sections: [
      DISCLAIMER,
      {
        heading: 'What the timer can’t know',
        body: 'It assumes a full, even layer: about 35 mL for an adult’s whole body, put on 15 minutes before you go out. Less than that, rubbing, altitude, and glare from snow, sand or water all leave you with less protection than the ring shows.',
      },
      {
        heading: 'When to take extra care',
        body: 'Some medicines and skin conditions make you burn faster. Keep babies under 6 months out of direct sun, and see a doctor about any spot that changes.',
      },
    ],
  },
  {
    id: 'privacy',
    icon: 'lock-closed-outline',
    title: 'Privacy',
    sections: [
      {
        heading: 'No ads, no analytics',
        body: 'Noonring talks only to its own server, and to Apple or Google if you sign in with them.',
      },
      {
        heading: 'Your location',
        body: 'It is rounded to about 1 km and sent, without your account, only to fetch the UV. Our server doesn’t log it or put it in its database, and the weather service sees only an area about 5 km wide.',
      },
      {
        heading: 'Your account',
        body: 'If you sign in, our server keeps your email, profile, sunscreens and Plus status. Deleting the account removes all of it.',
      },
      {
        heading: 'Your sessions',
        body: 'When and how long you were outside stays on this device. It is never uploaded.',
      },
    ],
  },
  {
    id: 'credits',
    icon: 'globe-outline',
    title: 'Data credits',
    sections: [
      {
        heading: 'Weather',
        body: 'UV, cloud cover and temperature come from these services. Noonring interpolates between their hourly values.',
        links: [...Object.values(WEATHER_SOURCES), LICENCE_LINK],
      },
      {
        heading: 'Cities',
        links: [{ label: 'City names from GeoNames', url: 'https://www.geonames.org/' }, LICENCE_LINK],
      },
      {
        heading: 'Type and icons',
        body: 'Figtree, under the SIL Open Font License, and Ionicons, under the MIT License.',
      },
    ],
  },
];
