import { createInstance } from 'i18next';
import { common as commonEn } from '@/locales/en/common.json';
import { ticketLink as linkEn, tickets as ticketsEn } from '@/locales/en/tickets.json';
import { travel as travelEn } from '@/locales/en/travel.json';
import { common as commonFr } from '@/locales/fr/common.json';
import { ticketLink as linkFr, tickets as ticketsFr } from '@/locales/fr/tickets.json';
import { travel as travelFr } from '@/locales/fr/travel.json';
import { common as commonPt } from '@/locales/pt/common.json';
import { ticketLink as linkPt, tickets as ticketsPt } from '@/locales/pt/tickets.json';
import { travel as travelPt } from '@/locales/pt/travel.json';

/** Only the sections that a ticket needs. */
export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: { common: commonEn, tickets: ticketsEn, ticketLink: linkEn, travel: travelEn } },
    pt: { translation: { common: commonPt, tickets: ticketsPt, ticketLink: linkPt, travel: travelPt } },
    fr: { translation: { common: commonFr, tickets: ticketsFr, ticketLink: linkFr, travel: travelFr } },
  },
  lng: 'en',
  initAsync: false,
  // Text goes into the page as text nodes.
  interpolation: { escapeValue: false },
});
