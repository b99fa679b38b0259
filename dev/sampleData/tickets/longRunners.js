import { getDaysAgo, getDueDate } from '../timestamps.js';

// Open, and idle for more than the default of 7 days.
export const LONG_RUNNER_TICKETS = [
  {
    time: getDaysAgo(18, '17:30'),
    actor: 'olena',
    location: ['Parkstraße 12', '1.2'],
    category: 'request',
    title: {
      uk: 'Нове прізвище на дверному дзвінку',
      de: 'Neuer Name am Klingelschild',
      en: 'New name on the doorbell',
    },
    text: {
      uk: 'На дзвінку досі прізвище попереднього мешканця. Чи можете ви його змінити?',
      de: 'An der Klingel steht noch der Name des Vormieters. Können Sie ihn ändern?',
      en: 'The doorbell still has the previous tenant’s name. Can you change it?',
    },
    steps: [
      { time: getDaysAgo(17, '08:50'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(8, '11:20'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'olena',
        text: {
          de: 'Das Schild ist bestellt.',
          uk: 'Табличку замовлено.',
          en: 'The sign has been ordered.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(16, '07:55'),
    actor: 'priya',
    location: ['Am Markt 7'],
    category: 'damage',
    title: { en: 'The garage door sticks', de: 'Das Garagentor klemmt' },
    text: {
      en: 'The door stops halfway and only opens at the third attempt.',
      de: 'Das Tor bleibt auf halber Höhe stehen und öffnet erst beim dritten Versuch.',
    },
    steps: [
      { time: getDaysAgo(16, '09:30'), actor: 'jonas', action: 'startWork' },
      {
        time: getDaysAgo(16, '09:35'),
        actor: 'jonas',
        action: 'createWorkOrder',
        party: 'electrician',
        kind: 'order',
        dueDate: getDueDate(-5),
        text: {
          de: 'Bitte prüfen Sie den Antrieb und die Lichtschranke.',
          en: 'Please check the motor and the light barrier.',
        },
      },
      {
        time: getDaysAgo(14, '13:00'),
        actor: 'jonas',
        action: 'updateWorkOrder',
        party: 'electrician',
        status: 'accepted',
      },
      {
        time: getDaysAgo(10, '15:10'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'priya',
        text: {
          de: 'Der Elektriker wartet noch auf ein Ersatzteil.',
          en: 'The electrician is still waiting for a spare part.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(12, '21:05'),
    actor: 'olena',
    location: ['Parkstraße 12', '1.2'],
    category: 'damage',
    title: {
      uk: 'Пліснява у ванній кімнаті',
      de: 'Schimmel im Badezimmer',
      en: 'Mould in the bathroom',
      pl: 'Pleśń w łazience',
    },
    text: {
      uk: 'У кутку над душем з’явилися чорні плями, хоча я щодня провітрюю.',
      de: 'In der Ecke über der Dusche sind schwarze Flecken entstanden, obwohl ich täglich lüfte.',
      en: 'Black spots have appeared in the corner above the shower, although I air the room every day.',
    },
    photos: ['mould'],
    steps: [],
  },
];
