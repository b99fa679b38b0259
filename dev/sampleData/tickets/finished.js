import { getDaysAgo } from '../timestamps.js';

// Resolved or closed. Only the radiator ticket can still be reopened by its reporter.
export const FINISHED_TICKETS = [
  {
    time: getDaysAgo(27, '10:15'),
    actor: 'oliver',
    location: ['Lindenweg 4', '3.1'],
    category: 'request',
    title: {
      en: 'Copy of the energy certificate',
      de: 'Kopie des Energieausweises',
    },
    text: {
      en: 'My bank is asking for the energy certificate of the building.',
      de: 'Meine Bank fragt nach dem Energieausweis des Gebäudes.',
    },
    steps: [
      { time: getDaysAgo(27, '11:00'), actor: 'jonas', action: 'startWork' },
      {
        time: getDaysAgo(26, '09:20'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'oliver',
        text: {
          de: 'Die Kopie ist heute mit der Post an Sie gegangen.',
          en: 'The copy was posted to you today.',
        },
      },
      {
        time: getDaysAgo(26, '09:21'),
        actor: 'jonas',
        action: 'setStatus',
        status: 'resolved',
      },
      {
        time: getDaysAgo(11, '08:00'),
        actor: 'jonas',
        action: 'setStatus',
        status: 'closed',
      },
    ],
  },
  {
    time: getDaysAgo(22, '19:45'),
    actor: 'giulia',
    location: ['Lindenweg 4'],
    category: 'damage',
    title: {
      it: 'La luce della cantina non funziona',
      de: 'Das Kellerlicht funktioniert nicht',
      en: 'The cellar light is broken',
    },
    text: {
      it: 'Il corridoio della cantina è completamente al buio.',
      de: 'Der Kellerflur ist völlig dunkel.',
      en: 'The cellar corridor is completely dark.',
    },
    steps: [
      { time: getDaysAgo(21, '08:10'), actor: 'jonas', action: 'startWork' },
      {
        time: getDaysAgo(20, '14:00'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'giulia',
        text: {
          de: 'Der Hausmeister hat die Lampe ausgetauscht.',
          it: 'Il custode ha sostituito la lampada.',
          en: 'The caretaker has replaced the lamp.',
        },
      },
      {
        time: getDaysAgo(20, '14:01'),
        actor: 'jonas',
        action: 'setStatus',
        status: 'resolved',
      },
    ],
  },
  {
    time: getDaysAgo(9, '06:50'),
    actor: 'priya',
    location: ['Am Markt 7', 'DG'],
    category: 'damage',
    title: {
      en: 'The bedroom radiator is knocking',
      de: 'Der Heizkörper im Schlafzimmer klopft',
      pl: 'Grzejnik w sypialni stuka',
    },
    text: {
      en: 'It knocks loudly whenever the heating comes on.',
      de: 'Er klopft laut, sobald die Heizung anspringt.',
    },
    steps: [
      { time: getDaysAgo(9, '08:30'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(9, '08:35'),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'order',
      },
      {
        time: getDaysAgo(9, '12:00'),
        actor: 'piotr',
        action: 'updateWorkOrder',
        party: 'plumber',
        status: 'accepted',
      },
      {
        time: getDaysAgo(6, '11:45'),
        actor: 'piotr',
        action: 'updateWorkOrder',
        party: 'plumber',
        status: 'done',
      },
      {
        time: getDaysAgo(6, '13:10'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'priya',
        text: {
          de: 'Das Ventil wurde getauscht. Melden Sie sich bitte, falls es wieder klopft.',
          en: 'The valve has been replaced. Please let us know if it knocks again.',
        },
      },
      {
        time: getDaysAgo(6, '13:11'),
        actor: 'anna',
        action: 'setStatus',
        status: 'resolved',
      },
    ],
  },
  {
    time: getDaysAgo(7, '12:30'),
    actor: 'elif',
    location: ['Seeblick 2'],
    category: 'complaint',
    title: {
      tr: 'Kâğıt konteyneri boşaltılmadı',
      de: 'Die Papiertonne wurde nicht geleert',
      en: 'The paper bin was not emptied',
    },
    text: {
      tr: 'Konteyner dolu ve kartonlar yanında duruyor.',
      de: 'Die Tonne ist voll, und die Kartons stehen daneben.',
      en: 'The bin is full, and the boxes are standing next to it.',
    },
    steps: [
      {
        time: getDaysAgo(7, '15:10'),
        actor: 'elif',
        action: 'setStatus',
        status: 'closed',
      },
    ],
  },
];
