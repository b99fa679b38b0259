import { getDaysAgo, getDueDate } from '../timestamps.js';

// From a report, through an estimate and the owner's approval, to an order.
export const OWNER_APPROVAL_TICKETS = [
  {
    time: getDaysAgo(5, '07:40'),
    actor: 'giulia',
    location: ['Lindenweg 4', '3.1'],
    category: 'damage',
    title: {
      it: 'Manca l’acqua calda in bagno',
      de: 'Kein warmes Wasser im Bad',
      en: 'No hot water in the bathroom',
      pl: 'Brak ciepłej wody w łazience',
    },
    text: {
      it: 'Lo scaldabagno si spegne dopo un minuto e mostra un errore.',
      de: 'Der Durchlauferhitzer schaltet sich nach einer Minute ab und zeigt einen Fehler an.',
      en: 'The water heater switches off after a minute and shows an error.',
    },
    photos: ['waterHeater'],
    steps: [
      { time: getDaysAgo(5, '08:15'), actor: 'anna', action: 'startWork' },
      {
        time: getDaysAgo(5, '08:20'),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'enquiry',
        text: {
          de: 'Bitte prüfen Sie das Gerät und schicken Sie uns ein Angebot.',
          pl: 'Proszę sprawdzić urządzenie i przesłać nam ofertę.',
          en: 'Please check the heater and send us a quote.',
        },
      },
      {
        time: getDaysAgo(5, '09:05'),
        actor: 'piotr',
        action: 'updateWorkOrder',
        party: 'plumber',
        status: 'accepted',
      },
      {
        time: getDaysAgo(4, '14:30'),
        actor: 'piotr',
        action: 'sendMessage',
        party: 'plumber',
        text: {
          pl: 'Naprawa się nie opłaca. Nowe urządzenie z montażem kosztuje 640 euro.',
          de: 'Eine Reparatur lohnt sich nicht. Ein neues Gerät kostet mit Montage 640 Euro.',
          en: 'A repair is not worth it. A new heater costs 640 euros, fitted.',
        },
        pdf: {
          sender: 'Nowak Sanitär',
          title: 'Angebot Durchlauferhitzer',
          lines: [
            'Lindenweg 4, Wohnung 3.1',
            'Durchlauferhitzer, 21 kW: 460,00 Euro',
            'Montage und Entsorgung: 180,00 Euro',
            'Gesamt inklusive Mehrwertsteuer: 640,00 Euro',
          ],
        },
      },
      {
        time: getDaysAgo(4, '15:00'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'internal',
        text: {
          de: 'Das Gerät ist Sondereigentum. Wir brauchen die Freigabe von Herrn Hayes.',
          en: 'The heater belongs to the flat. We need approval from Mr Hayes.',
        },
      },
      {
        time: getDaysAgo(4, '15:20'),
        actor: 'anna',
        action: 'createThread',
        party: 'oliver',
        text: {
          de: 'Freigabe für einen neuen Durchlauferhitzer',
          en: 'Approval for a new water heater',
        },
      },
      {
        time: getDaysAgo(4, '15:24'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'oliver',
        text: {
          de: 'Der Durchlauferhitzer in Ihrer Wohnung ist defekt. Der Austausch kostet 640 Euro. Sind Sie einverstanden?',
          en: 'The water heater in your flat is broken. Replacing it costs 640 euros. Do you agree?',
        },
      },
      {
        time: getDaysAgo(3, '19:10'),
        actor: 'oliver',
        action: 'sendMessage',
        party: 'oliver',
        text: {
          en: 'Yes, please go ahead and send me the invoice afterwards.',
          de: 'Ja, bitte beauftragen Sie das und schicken Sie mir danach die Rechnung.',
        },
      },
      {
        time: getDaysAgo(2, '08:30'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'oliver',
        text: {
          de: 'Vielen Dank, wir erteilen den Auftrag heute.',
          en: 'Thank you, we will place the order today.',
        },
      },
      {
        time: getDaysAgo(2, '08:35'),
        actor: 'anna',
        action: 'createWorkOrder',
        party: 'plumber',
        kind: 'order',
        dueDate: getDueDate(4),
        text: {
          de: 'Der Eigentümer hat zugestimmt. Bitte tauschen Sie das Gerät wie angeboten.',
          pl: 'Właściciel wyraził zgodę. Proszę wymienić urządzenie zgodnie z ofertą.',
          en: 'The owner has agreed. Please replace the heater as quoted.',
        },
      },
      {
        time: getDaysAgo(2, '10:10'),
        actor: 'piotr',
        action: 'updateWorkOrder',
        party: 'plumber',
        status: 'accepted',
      },
      {
        time: getDaysAgo(1, '16:05'),
        actor: 'anna',
        action: 'sendMessage',
        party: 'giulia',
        text: {
          de: 'Das neue Gerät ist bestellt und wird in den nächsten Tagen eingebaut.',
          it: 'Il nuovo scaldabagno è stato ordinato e sarà installato nei prossimi giorni.',
          en: 'The new heater has been ordered and will be fitted in the next few days.',
        },
      },
    ],
  },
  {
    time: getDaysAgo(8, '18:25'),
    actor: 'elif',
    location: ['Seeblick 2', '2'],
    category: 'request',
    title: {
      tr: 'Yatak odasındaki panjurun değiştirilmesi',
      de: 'Rollladen im Schlafzimmer austauschen',
      en: 'Replace the bedroom roller shutter',
    },
    text: {
      tr: 'Panjur eğri duruyor ve artık ne açılıyor ne de kapanıyor.',
      de: 'Der Rollladen hängt schief und lässt sich weder öffnen noch schließen.',
      en: 'The roller shutter hangs crooked and no longer opens or closes.',
    },
    photos: ['rollerShutter'],
    steps: [
      { time: getDaysAgo(7, '09:00'), actor: 'jonas', action: 'startWork' },
      {
        time: getDaysAgo(7, '09:10'),
        actor: 'jonas',
        action: 'createWorkOrder',
        party: 'electrician',
        kind: 'enquiry',
      },
      {
        time: getDaysAgo(6, '11:00'),
        actor: 'jonas',
        action: 'updateWorkOrder',
        party: 'electrician',
        status: 'accepted',
      },
      {
        time: getDaysAgo(4, '10:40'),
        actor: 'jonas',
        action: 'updateWorkOrder',
        party: 'electrician',
        status: 'done',
      },
      {
        time: getDaysAgo(4, '10:45'),
        actor: 'jonas',
        action: 'sendMessage',
        party: 'elif',
        text: {
          de: 'Elektro Brandt bietet den Austausch für 390 Euro an. Sollen wir den Auftrag erteilen?',
          tr: 'Elektro Brandt değişim için 390 avro teklif ediyor. Siparişi verelim mi?',
          en: 'Elektro Brandt quotes 390 euros for the replacement. Shall we place the order?',
        },
      },
      {
        time: getDaysAgo(3, '12:15'),
        actor: 'elif',
        action: 'sendMessage',
        party: 'elif',
        text: {
          tr: 'Teklifi kabul ediyorum. Ne zaman başlayacaklar?',
          de: 'Ich bin mit dem Angebot einverstanden. Wann fangen sie an?',
          en: 'I agree to the quote. When do they start?',
        },
      },
    ],
  },
];
