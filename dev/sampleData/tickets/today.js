import { getDueDate, getMinutesAgo } from '../timestamps.js';

export const TODAY_TICKETS = [
  {
    time: getMinutesAgo(130),
    actor: 'giulia',
    location: ['Lindenweg 4', '3.1'],
    category: 'damage',
    title: {
      it: 'Perde acqua sotto il lavello della cucina',
      de: 'Unter der Küchenspüle tropft Wasser',
      en: 'Water is dripping under the kitchen sink',
      pl: 'Pod zlewem w kuchni kapie woda',
    },
    text: {
      it: 'È cominciato ieri sera. Ho messo un secchio sotto il tubo.',
      de: 'Es hat gestern Abend angefangen. Ich habe einen Eimer unter das Rohr gestellt.',
      en: 'It started last night. I have put a bucket under the pipe.',
    },
    photos: ['sinkTrap', 'bucket'],
    steps: [
      { time: getMinutesAgo(110), actor: 'anna', action: 'startWork' },
      {
        time: getMinutesAgo(100),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'order',
        dueDate: getDueDate(2),
        text: {
          de: 'Bitte den Siphon prüfen und bei Bedarf tauschen. Klingeln Sie bei Rossi.',
          pl: 'Proszę sprawdzić syfon i w razie potrzeby go wymienić. Proszę dzwonić do pani Rossi.',
          en: 'Please check the trap and replace it if needed. Ring at Rossi.',
        },
      },
      {
        time: getMinutesAgo(95),
        actor: 'anna',
        action: 'sendMessage',
        party: 'internal',
        text: {
          de: 'Falls der Boden nass ist, müssen wir auch die Decke bei Frau Schuster prüfen.',
          en: 'If the floor is wet, we also need to check Ms Schuster’s ceiling.',
        },
      },
      {
        time: getMinutesAgo(32),
        actor: 'piotr',
        action: 'sendMessage',
        party: 'plumber',
        text: {
          pl: 'Nowy syfon kosztuje 85 euro. Mogę przyjechać jutro o 9:00.',
          de: 'Ein neuer Siphon kostet 85 Euro. Ich kann morgen um 9:00 Uhr kommen.',
          en: 'A new trap costs 85 euros. I can come tomorrow at 9:00.',
        },
      },
      {
        time: getMinutesAgo(8),
        actor: 'anna',
        action: 'sendMessage',
        party: 'giulia',
        text: {
          de: 'Kann der Installateur morgen um 9:00 Uhr kommen?',
          it: 'L’idraulico può venire domani alle 9:00?',
          en: 'Can the plumber come tomorrow at 9:00?',
        },
      },
      {
        time: getMinutesAgo(5),
        actor: 'giulia',
        action: 'sendMessage',
        party: 'giulia',
        text: {
          it: 'Sì, sono a casa dalle 8:30.',
          de: 'Ja, ich bin ab 8:30 Uhr zu Hause.',
          en: 'Yes, I am at home from 8:30.',
        },
      },
    ],
  },
  {
    time: getMinutesAgo(20),
    actor: 'samir',
    location: ['Parkstraße 12', '2.4'],
    category: 'damage',
    title: {
      ar: 'التدفئة باردة في جميع الغرف',
      de: 'Die Heizung bleibt in allen Räumen kalt',
      en: 'The heating stays cold in all rooms',
      pl: 'Grzejniki są zimne we wszystkich pokojach',
    },
    text: {
      ar: 'التدفئة لا تعمل منذ أمس، ولدينا طفل صغير في المنزل.',
      de: 'Die Heizung funktioniert seit gestern nicht, und wir haben ein kleines Kind zu Hause.',
      en: 'The heating has not worked since yesterday, and we have a small child at home.',
    },
    steps: [],
  },
];
