import {
  compareNames,
  getComparableWords,
} from '../../../src/services/grouping/nameAgreement';

test.each([
  ['Sandeep Mohan Gaikwad', 'SANDEEP MOHAN GAI', 'agree'],
  ['Sandeep Gaikwad', 'GAIKWAD SANDEEP', 'agree'],
  ['Sandeep Gaikwad', 'SANDEEP MOHAN GAIKWAD', 'agree'],
  ['Mr. Sandeep Gaikwad', 'SHRI SANDEEP G', 'agree'],
  ['Saroj Devi', 'KM SAROJ', 'agree'],
  ['S Sandeep', 'SANDEEP SHINDE', 'agree'],
  ["Leela D'Costa", 'LEELA DCOSTA', 'agree'],
  ['Sandeep Gaikwad', 'SANDEEP SHINDE', 'disagree'],
  ['Mr Sandeep', 'MR VARUN', 'disagree'],
  ['Sandeep Gaikwad', 'sandeep.g@okaxis', 'unknown'],
  ['Sandeep Gaikwad', '', 'unknown'],
  ['Sandeep Gaikwad', 'संदीप गायकवाड', 'unknown'],
])('"%s" and "%s": %s', (left, right, expectedAgreement) => {
  expect(
    compareNames(getComparableWords(left), getComparableWords(right))
  ).toBe(expectedAgreement);
});
