import type { Language } from '@/types/accounts';
import type { RegistrationStatus } from '@/types/registrations';

interface CsvWords {
  /** Excel splits at a semicolon where the comma is the decimal mark. */
  delimiter: string;
  headings: string[];
  statuses: Record<RegistrationStatus, string>;
  yes: string;
}

export const CSV_WORDS: Record<Language, CsvWords> = {
  en: {
    delimiter: ',',
    headings: [
      'Name',
      'Ticket number',
      'Status',
      'Arrival',
      'Age',
      'Birth date',
      'Household',
      'Phone',
      'Notes',
      'Possible duplicate',
    ],
    statuses: {
      pending: 'On hold',
      confirmed: 'Not yet arrived',
      cancelled: 'Cancelled',
      checkedIn: 'Checked in',
    },
    yes: 'Yes',
  },
  pt: {
    delimiter: ';',
    headings: [
      'Nome',
      'Número do ingresso',
      'Situação',
      'Chegada',
      'Idade',
      'Data de nascimento',
      'Família',
      'Telefone',
      'Observações',
      'Possível duplicado',
    ],
    statuses: {
      pending: 'Em espera',
      confirmed: 'Ainda não chegou',
      cancelled: 'Cancelado',
      checkedIn: 'Entrada registrada',
    },
    yes: 'Sim',
  },
  fr: {
    delimiter: ';',
    headings: [
      'Nom',
      'Numéro de billet',
      'Statut',
      'Arrivée',
      'Âge',
      'Date de naissance',
      'Foyer',
      'Téléphone',
      'Remarques',
      'Doublon possible',
    ],
    statuses: {
      pending: 'En attente',
      confirmed: 'Pas encore sur place',
      cancelled: 'Annulé',
      checkedIn: 'Entrée enregistrée',
    },
    yes: 'Oui',
  },
};
