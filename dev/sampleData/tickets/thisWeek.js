import { getDaysAgo, getDueDate } from '../timestamps.js';

export const THIS_WEEK_TICKETS = [
  {
    time: getDaysAgo(6, '08:10'),
    actor: 'priya',
    location: ['Am Markt 7', 'DG'],
    category: 'damage',
    title: {
      en: 'Low water pressure on the top floor',
      de: 'Niedriger Wasserdruck im Dachgeschoss',
      pl: 'Niskie ciśnienie wody na poddaszu',
    },
    text: {
      en: 'In the morning there is hardly enough water for a shower.',
      de: 'Morgens reicht das Wasser kaum zum Duschen.',
    },
    steps: [
      { time: getDaysAgo(6, '10:00'), actor: 'jonas', action: 'startWork' },
      {
        time: getDaysAgo(6, '10:05'),
        actor: 'jonas',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'enquiry',
        dueDate: getDueDate(-2),
        text: {
          de: 'Bitte schicken Sie zuerst einen Kostenvoranschlag.',
          pl: 'Proszę najpierw przesłać kosztorys.',
          en: 'Please send an estimate first.',
        },
      },
      {
        time: getDaysAgo(6, '10:08'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'priya',
        text: {
          de: 'Danke für die Meldung. Wir haben unseren Installateur angefragt.',
          en: 'Thank you for the report. We have asked our plumber.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(5, '11:30'),
    actor: 'anna',
    location: ['Lindenweg 4'],
    category: 'other',
    title: {
      de: 'Das Treppenhaus neu streichen',
      en: 'Repaint the stairwell',
      pl: 'Malowanie klatki schodowej',
    },
    text: {
      de: 'Die Eigentümerversammlung hat den Anstrich beschlossen. Wir holen Angebote ein.',
      en: 'The owners’ meeting has approved the repainting. We are collecting quotes.',
    },
    steps: [
      { time: getDaysAgo(5, '11:32'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(5, '11:40'),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'painter',
        kind: 'enquiry',
        dueDate: getDueDate(9),
        text: {
          de: 'Bitte senden Sie uns ein Angebot für etwa 180 Quadratmeter Wandfläche.',
          pl: 'Proszę przesłać nam ofertę na około 180 metrów kwadratowych ścian.',
          en: 'Please send us a quote for about 180 square metres of wall.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(4, '16:45'),
    actor: 'helga',
    location: ['Lindenweg 4'],
    category: 'damage',
    title: {
      de: 'Die Dachrinne zum Hof läuft über',
      en: 'The gutter on the courtyard side overflows',
      pl: 'Rynna od strony podwórza się przelewa',
    },
    text: {
      de: 'Bei Regen läuft das Wasser an der Fassade herunter.',
      en: 'When it rains, the water runs down the outside wall.',
    },
    steps: [
      { time: getDaysAgo(3, '08:20'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(3, '08:25'),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'order',
      },
      {
        time: getDaysAgo(2, '07:30'),
        actor: 'piotr',
        action: 'updateWorkOrder',
        party: 'plumber',
        status: 'declined',
        text: {
          pl: 'Nie mamy podnośnika do pracy na takiej wysokości.',
          de: 'Wir haben keine Hebebühne für Arbeiten in dieser Höhe.',
          en: 'We have no lift for work at that height.',
        },
      },
      {
        time: getDaysAgo(2, '09:00'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'plumber',
        text: {
          de: 'Verstanden, danke für die schnelle Antwort.',
          pl: 'Rozumiem, dziękuję za szybką odpowiedź.',
          en: 'Understood, thank you for the quick answer.',
        },
      },
      {
        time: getDaysAgo(2, '09:05'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'helga',
        text: {
          de: 'Wir suchen einen Dachdecker und melden uns mit einem Termin.',
          en: 'We are looking for a roofer and will come back to you with a date.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(3, '23:20'),
    actor: 'samir',
    location: ['Parkstraße 12', '2.4'],
    category: 'complaint',
    title: {
      ar: 'موسيقى صاخبة في الليل',
      de: 'Laute Musik in der Nacht',
      en: 'Loud music at night',
    },
    text: {
      ar: 'نسمع موسيقى صاخبة من الشقة التي فوقنا كل ليلة تقريبًا.',
      de: 'Wir hören fast jede Nacht laute Musik aus der Wohnung über uns.',
      en: 'We hear loud music from the flat above us almost every night.',
    },
    steps: [
      { time: getDaysAgo(2, '08:05'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(2, '08:10'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'samir',
        text: {
          de: 'Das tut mir leid. Bis wann läuft die Musik meistens?',
          ar: 'يؤسفني ذلك. حتى أي ساعة تستمر الموسيقى عادةً؟',
          en: 'I am sorry to hear that. Until when does the music usually play?',
        },
      },
      {
        time: getDaysAgo(2, '12:40'),
        actor: 'samir',
        action: 'sendMessage',
        party: 'samir',
        text: {
          ar: 'عادةً حتى الساعة 2 بعد منتصف الليل.',
          de: 'Meistens bis 2 Uhr nachts.',
          en: 'Usually until 2 in the morning.',
        },
      },
      {
        time: getDaysAgo(1, '15:30'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'samir',
        text: {
          de: 'Wir haben die Nachbarn an die Nachtruhe ab 22:00 Uhr erinnert.',
          ar: 'ذكّرنا الجيران بوقت الهدوء الليلي ابتداءً من الساعة 22:00.',
          en: 'We have reminded the neighbours that quiet hours start at 22:00.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(1, '18:50'),
    actor: 'helga',
    location: ['Lindenweg 4', '2.1'],
    category: 'request',
    title: {
      de: 'Ein zweiter Schlüssel für die Haustür',
      en: 'A second key for the front door',
    },
    text: {
      de: 'Ich brauche einen weiteren Schlüssel für meinen Pflegedienst. Was kostet das?',
      en: 'I need another key for my care service. How much does it cost?',
    },
    steps: [],
  },
];
