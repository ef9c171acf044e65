import { describe, expect, it } from 'vitest';
import { searchPlaces } from '../../../src/features/places/searchPlaces.js';

function searchLabels(query: string): string[] {
  return searchPlaces(query).map((place) => place.label);
}

const FIRST_LABELS_BY_TOPIC: Record<string, [query: string, expectedLabel: string][]> = {
  'a town and state': [
    ['springfield mo', 'Springfield, MO'],
    ['Boise, Idaho', 'Boise, ID'],
    ['Boise, Ada County, Idaho', 'Boise, ID'],
    ['Boise, ID, USA', 'Boise, ID'],
    ['charleston west virginia', 'Charleston, WV'],
    ['washington d.c.', 'Washington, DC'],
    ['helena mt', 'Helena, MT'],
    ['san juan pr', 'San Juan, PR'],
  ],
  'a name that ends like a state': [
    ['port washington', 'Port Washington, NY'],
    ['santa fe', 'Santa Fe, NM'],
  ],
  'a misspelling': [
    ['boize id', 'Boise, ID'],
    ['pheonix', 'Phoenix, AZ'],
    ['albequerque', 'Albuquerque, NM'],
  ],
  'abbreviations, accents and punctuation': [
    ['st george ut', 'Saint George, UT'],
    ['ft worth', 'Fort Worth, TX'],
    ['mt vernon wa', 'Mount Vernon, WA'],
    ['coeur d alene', "Coeur d'Alene, ID"],
    ['Española', 'Española, NM'],
    ['espanola', 'Española, NM'],
    ['mc call id', 'McCall, ID'],
  ],
  'an incomplete word': [
    ['sacram', 'Sacramento, CA'],
    ['salt l', 'Salt Lake City, UT'],
    ['san d', 'San Diego, CA'],
    ['portland mai', 'Portland, ME'],
    ['boise id 837', 'Boise, ID'],
    ['8370', 'Boise, ID 83701'],
  ],
  'a ZIP code': [
    ['83702', 'Boise, ID 83702'],
    ['boise id 83702', 'Boise, ID 83702'],
    ['83702-1234', 'Boise, ID 83702'],
    ['837021234', 'Boise, ID 83702'],
    ['02134', 'Allston, MA 02134'],
    ['san juan pr 00901', 'San Juan, PR'],
  ],
  'a street address': [
    ['150 N Capitol Blvd, Boise, ID 83702', 'Boise, ID 83702'],
    ['12345 Oak Ave, Apt 4B, Nampa, Idaho', 'Nampa, ID'],
    ['410 main st twin falls id', 'Twin Falls, ID'],
    ['410 main st boise', 'Boise, ID'],
    ['410 main st boize id', 'Boise, ID'],
    ['410 main st yakima washington', 'Yakima, WA'],
    ['88 broadway hartford ct', 'Hartford, CT'],
    ['88 Broadway Fargo, ND', 'Fargo, ND'],
    ['1600 Pennsylvania Ave NW Washington DC', 'Washington, DC'],
  ],
};

describe('searchPlaces', () => {
  describe.each(Object.entries(FIRST_LABELS_BY_TOPIC))('with %s', (_topic, cases) => {
    it.each(cases)('"%s" returns %s first', (query, expectedLabel) => {
      expect(searchLabels(query)[0]).toBe(expectedLabel);
    });
  });

  it('orders towns of one name by population', () => {
    expect(searchLabels('portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  it('returns at most 8 places', () => {
    expect(searchPlaces('springfield')).toHaveLength(8);
  });

  it.each([' ', '?!', '東京', 'qqqqxxxx', '00000', '410 main st', 'a'.repeat(200)])(
    'returns nothing for "%s"',
    (query) => {
      expect(searchPlaces(query)).toEqual([]);
    },
  );
});
