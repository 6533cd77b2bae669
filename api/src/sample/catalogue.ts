import { nth } from './dice.ts';

// The sample organisation's words. The company and its people are invented.

export const COMPANY = { name: 'Larkspur Instruments', domain: 'larkspur.example' };

export interface Measure {
  name: string;
  unit: string;
  target: number;
}
const measure = (name: string, unit: string, target: number): Measure => ({ name, unit, target });

/** A kind of department: its groups, its library indicators, and what its plans are called. */
export interface Field {
  name: string;
  groups: readonly string[];
  /** The title at the same place leads with the indicator at that place. */
  measures: readonly Measure[];
  titles: readonly string[];
  campaigns: readonly string[];
  handTyped: Measure;
  notes: readonly string[];
}

export const FIELDS: readonly Field[] = [
  {
    name: 'Sales',
    groups: ['North', 'South', 'Key accounts', 'East', 'West'],
    measures: [
      measure('Renewals', 'contracts', 30),
      measure('Signed deals', 'deals', 24),
      measure('Customer visits', 'visits', 40),
      measure('New revenue', 'k€', 180),
      measure('Product demos', 'demos', 36),
    ],
    titles: ['Renewals', 'New accounts', 'Field coverage', 'Upselling', 'Demo pipeline'],
    campaigns: ['Trade fair follow-up', 'Partner training', 'Win-back calls', 'Price list rollout'],
    handTyped: measure('Reference calls', 'calls', 20),
    notes: ['Signed on site.', 'Confirmed by purchasing.', 'Includes the two university labs.'],
  },
  {
    name: 'Support',
    groups: ['Help desk', 'Field service', 'Onboarding', 'Repairs', 'Training'],
    measures: [
      measure('Tickets resolved', 'tickets', 320),
      measure('Calibrations', 'instruments', 90),
      measure('Help articles', 'articles', 24),
      measure('Customers onboarded', 'customers', 28),
      measure('Training hours', 'hours', 60),
    ],
    titles: ['Backlog', 'Service round', 'Self-service', 'Smooth starts', 'Customer training'],
    campaigns: ['Firmware recall', 'Spare parts count', 'Holiday cover', 'Survey call-backs'],
    handTyped: measure('Call reviews', 'calls', 30),
    notes: ['All confirmed by the customer.', 'Mostly the older series.', 'Two were escalations.'],
  },
  {
    name: 'Engineering',
    groups: ['Firmware', 'Cloud', 'Quality', 'Hardware', 'Tools'],
    measures: [
      measure('Features shipped', 'features', 20),
      measure('Defects fixed', 'defects', 70),
      measure('Tests automated', 'tests', 150),
      measure('Design reviews', 'reviews', 24),
      measure('Bench trials', 'trials', 32),
    ],
    titles: ['Next release', 'Reliability', 'Test coverage', 'Design quality', 'Sensor trials'],
    campaigns: ['Certification prep', 'Battery life study', 'Build speed-up', 'Beta feedback'],
    handTyped: measure('Modules documented', 'modules', 22),
    notes: ['Merged and released.', 'Verified on the test rig.', 'Signed off in review.'],
  },
  {
    name: 'Marketing',
    groups: ['Content', 'Events', 'Digital', 'Brand', 'Research'],
    measures: [
      measure('Qualified leads', 'leads', 120),
      measure('Articles published', 'articles', 22),
      measure('Webinar sign-ups', 'people', 400),
      measure('Customer interviews', 'interviews', 26),
      measure('Newsletter readers', 'readers', 900),
    ],
    titles: ['Lead generation', 'Editorial plan', 'Webinars', 'Customer voice', 'Audience growth'],
    campaigns: ['Launch campaign', 'Case study drive', 'Website refresh', 'Lab open day'],
    handTyped: measure('Press mentions', 'mentions', 20),
    notes: ['Figures from the weekly export.', 'Duplicates removed.', 'The mailing did well.'],
  },
];

export const APPLICANT = `robin.ashby@${COMPANY.domain}`;

export const MEETING = {
  title: 'Mid-quarter check-in',
  minutes: [
    'Everyone reports at least once a week, even when the batch is small.',
    'Customer visits are the weakest indicator, so two more days go to them this month.',
    'We meet again in two weeks.',
  ].join('\n'),
};

export const REJECTIONS = ['This was already in the last batch.', 'Please add the evidence.'];
export const REPLIES = ['Agreed', 'Thank you.', 'Fair. The target was set before the delays.'];

export function appraisalOf(score: number): string {
  if (score >= 90) return 'Excellent work, reported clearly and on time.';
  if (score >= 75) return 'A solid result. Keep the same rhythm next time.';
  if (score >= 60) return 'Good progress in places. Let us agree on priorities earlier.';
  return 'Well short of the plan. Let us talk about what got in the way.';
}

// The lists' lengths share no factor, so every pair comes up before any repeats.
const GIVEN_NAMES = `Helen Daniel Priya Ivo Mara Noor Tomas Aiko Samuel Lena Omar Freya Mateo Ines
  Kwame Sofia Jonas Amara Felix Yuki Clara Ravi Elsa Diego Hana Victor Leila Oscar Mina Pavel Greta
  Idris Nora Hugo Sana Emil Rosa Chen Alma Tariq Vera Luca Zara Anton Maya Kofi Edith Rafael Tove
  Arjun Lucia Henrik Dalia Marco Ayla Simon Imani Bruno Petra Jamal Ada`.split(/\s+/);
const FAMILY_NAMES = `Marsh Okafor Nair Lind Osei Aziz Reyes Tanaka Brook Fischer Haddad Dahl Rojas
  Costa Mensah Petrov Berg Diallo Novak Mori Duval Shah Holm Vargas Kim Moreau Karimi Wilde Park
  Horak Weber Bello Quinn Silva Malik Strand Ortega Wei Koski Rahman Sokol Conti Ahmed Richter Levy
  Boateng Crane Sousa Nyberg Rao Ferrari Vik Mansour Greco Demir Frost Njoroge Alves Kovac Hassan
  Byrne Ito Larsen Mbeki Nagy Olsen Patel Romero Sato Toth Ueda Vidal Walsh Yilmaz Zeller Abara
  Blom Cruz Dunn Eze Falk Gill Hale`.split(/\s+/);

/** A person's address, from which sign-in takes their name. */
export function emailOf(index: number): string {
  const round = Math.floor(index / (GIVEN_NAMES.length * FAMILY_NAMES.length));
  const name = `${nth(GIVEN_NAMES, index)}.${nth(FAMILY_NAMES, index)}`.toLowerCase();
  return `${name}${round > 0 ? `.${round + 1}` : ''}@${COMPANY.domain}`;
}
