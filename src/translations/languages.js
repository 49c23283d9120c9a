import en from './en';
import hi from './hi';

/** Each language's name is written in that language, so that its readers can find it. */
export const LANGUAGES = {
  en: {name: 'English', texts: en},
  hi: {name: 'हिन्दी', texts: hi},
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([value, {name}]) => ({value, label: name}),
);

export const pickLanguage = preferred =>
  preferred.find(language => language in LANGUAGES) ?? 'en';
