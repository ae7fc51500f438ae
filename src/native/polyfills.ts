// What Hermes lacks, or React Native gets wrong: plural rules, random bytes and URL parsing.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
