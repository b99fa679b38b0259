// All people and companies are invented. 030 23125 000 to 999 are numbers reserved for fiction.
export const SAMPLE_PASSWORD = 'domelda-sample';

export const ORGANISATION = {
  name: 'Weber Hausverwaltung',
  managerLanguage: 'de',
  emergencyPhone: '030 23125 000',
  privacyUrl: 'https://example.org/datenschutz',
  imprintUrl: 'https://example.org/impressum',
};

export const PROPERTIES = [
  {
    name: 'Lindenweg 4',
    postcode: '10115',
    unitType: 'condominium',
    unitLabels: ['1.1', '1.2', '2.1', '2.2', '3.1', '3.2'],
  },
  {
    name: 'Parkstraße 12',
    postcode: '13086',
    unitType: 'rental',
    unitLabels: ['1.1', '1.2', '2.3', '2.4', '3.5'],
  },
  {
    name: 'Am Markt 7',
    postcode: '10178',
    unitType: 'rental',
    unitLabels: ['EG links', 'EG rechts', '1. OG', 'DG'],
  },
  {
    name: 'Seeblick 2',
    postcode: '12587',
    unitType: 'condominium',
    unitLabels: ['1', '2', '3'],
  },
];

export const PROVIDERS = {
  plumber: {
    companyName: 'Nowak Sanitär',
    trades: ['Sanitär', 'Heizung'],
    email: 'nowak@example.org',
    phone: '030 23125 210',
    language: 'pl',
  },
  electrician: {
    companyName: 'Elektro Brandt',
    trades: ['Elektrik', 'Tore', 'Rollläden'],
    email: 'brandt@example.org',
    phone: '030 23125 220',
    language: 'de',
  },
  painter: {
    companyName: 'Malerbetrieb Zieliński',
    trades: ['Malerarbeiten', 'Schimmelsanierung'],
    email: 'zielinski@example.org',
    phone: '030 23125 230',
    language: 'pl',
  },
};

// `location` is a property's name and a unit's label. Only the plumber has a user.
export const USERS = {
  anna: {
    role: 'manager',
    isAdmin: true,
    displayName: 'Anna Weber',
    email: 'anna@example.org',
    language: 'de',
  },
  jonas: {
    role: 'manager',
    displayName: 'Jonas Keller',
    email: 'jonas@example.org',
    language: 'en',
  },
  giulia: {
    role: 'resident',
    displayName: 'Giulia Rossi',
    email: 'giulia@example.org',
    phone: '030 23125 101',
    language: 'it',
    location: ['Lindenweg 4', '3.1'],
  },
  oliver: {
    role: 'resident',
    isOwner: true,
    displayName: 'Oliver Hayes',
    email: 'oliver@example.org',
    language: 'en',
    location: ['Lindenweg 4', '3.1'],
  },
  elif: {
    role: 'resident',
    isOwner: true,
    displayName: 'Elif Yılmaz',
    email: 'elif@example.org',
    phone: '030 23125 103',
    language: 'tr',
    location: ['Seeblick 2', '2'],
  },
  olena: {
    role: 'resident',
    displayName: 'Olena Koval',
    email: 'olena@example.org',
    language: 'uk',
    location: ['Parkstraße 12', '1.2'],
  },
  samir: {
    role: 'resident',
    displayName: 'Samir Haddad',
    email: 'samir@example.org',
    phone: '030 23125 105',
    language: 'ar',
    location: ['Parkstraße 12', '2.4'],
  },
  priya: {
    role: 'resident',
    displayName: 'Priya Nair',
    email: 'priya@example.org',
    language: 'en',
    location: ['Am Markt 7', 'DG'],
  },
  helga: {
    role: 'resident',
    isOwner: true,
    displayName: 'Helga Schuster',
    email: 'helga@example.org',
    phone: '030 23125 107',
    language: 'de',
    location: ['Lindenweg 4', '2.1'],
  },
  piotr: {
    role: 'provider',
    displayName: 'Piotr Nowak',
    email: 'piotr@example.org',
    language: 'pl',
    provider: 'plumber',
  },
};
