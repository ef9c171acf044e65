export const credits = {
  title: 'Credits',
  rowHint: 'Data sources and licenses',
  link: '{{name}}, {{license}}. {{detail}}',
  sections: { data: 'Data', design: 'Type and icons', libraries: 'Open-source libraries' },
  sources: {
    openMeteo: {
      name: 'Open-Meteo',
      detail: 'Weather data by Open-Meteo.com. Quarteryard works out pour risk from it.',
      license: 'CC BY 4.0',
    },
    geoNames: {
      name: 'GeoNames',
      detail: 'Names and positions of towns and ZIP codes.',
      license: 'CC BY 4.0',
    },
    usgs: {
      name: 'U.S. Geological Survey',
      detail: 'Seismic design data. Quarteryard is not affiliated with or endorsed by the USGS.',
      license: 'Public domain',
    },
    barlow: {
      name: 'Barlow',
      detail: '© 2017 The Barlow Project Authors.',
      license: 'SIL Open Font License 1.1',
    },
    lucide: { name: 'Lucide', detail: '© Lucide Icons and Contributors.', license: 'ISC License' },
  },
  libraryLicense: '{{license}} License',
} as const;
