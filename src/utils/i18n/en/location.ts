export const location = {
  title: 'Location',
  notSet: 'Not set',
  query: 'Town, ZIP or coordinates',
  queryExample: 'Example: 43.6, -116.2',
  emptyTitle: 'Where is the job?',
  emptyMessage: 'Set the site to get its pour weather and its seismic design category.',
  useCurrentPosition: 'Use current position',
  locating: 'Finding the site…',
  useCoordinates: 'Use these coordinates',
  outOfRange: 'Enter latitude (up to 90), then longitude (up to 180). Example: 43.6, -116.2',
  searching: 'Searching',
  noMatchTitle: 'No town by that name',
  noMatchMessage: 'Search covers US towns and ZIP codes. Try a nearby town, or type coordinates.',
  searchOffline: 'No signal, so search is off. Type coordinates or use your current position.',
  searchFailed: 'Search isn’t answering. Try again, or type coordinates.',
  positionFailures: {
    denied:
      'Quarteryard isn’t allowed to use your position. Search for the town or type coordinates.',
    timedOut: 'Finding your position took too long. Search for the town or type coordinates.',
    unavailable:
      'Your position isn’t available. Turn on location, search for the town or type coordinates.',
  },
  site: 'Job site',
  map: 'Map of {{name}}',
  remove: 'Remove location',
  removed: 'Location removed',
  seismic: {
    title: 'Seismic design category',
    category: 'Seismic design category {{category}}',
    pending: 'Looking it up…',
    unknown: 'Not available',
    standard: 'ASCE 7-22, risk category II, default site class',
    credit:
      'Seismic data from the U.S. Geological Survey, which does not endorse this app. Confirm the category with your engineer.',
  },
  placesCredit: 'Place names from GeoNames (geonames.org), CC BY 4.0.',
} as const;
