import lunr from 'lunr';
import addPolish from 'lunr-languages/lunr.pl.js';
import addRussian from 'lunr-languages/lunr.ru.js';
import addStemmerSupport from 'lunr-languages/lunr.stemmer.support.js';

const MIN_STEM_LENGTH = 4;

addStemmerSupport(lunr);
addPolish(lunr);
addRussian(lunr);

/** Returns the stems of the lowercase `word` in all of the app's languages, because a text may be in any. */
export function listStems(word) {
  const [englishStem, ...otherStems] = [lunr.stemmer, lunr.pl.stemmer, lunr.ru.stemmer].map((stemToken) =>
    stemToken(new lunr.Token(word)).toString(),
  );
  // The English stem of "categories" is "categori", which is no prefix of "category".
  const stems = [englishStem, englishStem.replace(/i$/, 'y'), ...otherStems];
  return stems.filter((stem) => stem.length >= MIN_STEM_LENGTH);
}
