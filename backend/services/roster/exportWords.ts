import type { Language } from '@/types/accounts';
import type { RegistrationStatus } from '@/types/registrations';
import type { Whereabouts } from '@/types/roster';

export type ExportColumn =
  | 'name'
  | 'ticketNumber'
  | 'status'
  | 'arrival'
  | 'age'
  | 'birthDate'
  | 'household'
  | 'phone'
  | 'notes'
  | 'duplicate'
  | 'group'
  | 'childOrAdult'
  | 'whereabouts'
  | 'leftAt'
  | 'leftWith'
  | 'holdReason'
  | 'otherContacts';

export interface ExportWords {
  /** Follows the camp's title in a file's name, and names the workbook's sheet. */
  title: string;
  /** Excel splits at a semicolon where the comma is the decimal mark. */
  delimiter: string;
  headings: Record<ExportColumn, string>;
  statuses: Record<RegistrationStatus | 'didNotBoard', string>;
  whereabouts: Record<Whereabouts, string>;
  child: string;
  adult: string;
  yes: string;
}

/** The import knows these words too, so that an export can be read back. */
export const EXPORT_WORDS: Record<Language, ExportWords> = {
  en: {
    title: 'Roster',
    delimiter: ',',
    headings: {
      name: 'Name',
      ticketNumber: 'Ticket number',
      status: 'Status',
      arrival: 'Arrival',
      age: 'Age',
      birthDate: 'Birth date',
      household: 'Household',
      phone: 'Phone',
      notes: 'Notes',
      duplicate: 'Possible duplicate',
      group: 'Group',
      childOrAdult: 'Child or adult',
      whereabouts: 'Presence',
      leftAt: 'Left at',
      leftWith: 'Left with',
      holdReason: 'Reason for the hold',
      otherContacts: 'Also call',
    },
    statuses: {
      pending: 'On hold',
      confirmed: 'Not yet arrived',
      cancelled: 'Cancelled',
      checkedIn: 'Checked in',
      didNotBoard: 'Did not board',
    },
    whereabouts: {
      expected: 'Expected',
      onTheWay: 'On the way',
      onSite: 'On site',
      away: 'Away',
      gone: 'Gone home',
    },
    child: 'Child',
    adult: 'Adult',
    yes: 'Yes',
  },
  pt: {
    title: 'Lista de inscritos',
    delimiter: ';',
    headings: {
      name: 'Nome',
      ticketNumber: 'Número do ingresso',
      status: 'Situação',
      arrival: 'Chegada',
      age: 'Idade',
      birthDate: 'Data de nascimento',
      household: 'Família',
      phone: 'Telefone',
      notes: 'Observações',
      duplicate: 'Possível duplicado',
      group: 'Grupo',
      childOrAdult: 'Criança ou adulto',
      whereabouts: 'Presença',
      leftAt: 'Saída',
      leftWith: 'Saiu com',
      holdReason: 'Motivo da espera',
      otherContacts: 'Ligar também para',
    },
    statuses: {
      pending: 'Em espera',
      confirmed: 'Ainda não chegou',
      cancelled: 'Cancelado',
      checkedIn: 'Entrada registrada',
      didNotBoard: 'Não embarcou',
    },
    whereabouts: {
      expected: 'Por chegar',
      onTheWay: 'A caminho',
      onSite: 'No local',
      away: 'Fora, vai voltar',
      gone: 'Foi para casa',
    },
    child: 'Criança',
    adult: 'Adulto',
    yes: 'Sim',
  },
  fr: {
    title: 'Liste des inscrits',
    delimiter: ';',
    headings: {
      name: 'Nom',
      ticketNumber: 'Numéro de billet',
      status: 'Statut',
      arrival: 'Arrivée',
      age: 'Âge',
      birthDate: 'Date de naissance',
      household: 'Foyer',
      phone: 'Téléphone',
      notes: 'Remarques',
      duplicate: 'Doublon possible',
      group: 'Groupe',
      childOrAdult: 'Enfant ou adulte',
      whereabouts: 'Présence',
      leftAt: 'Sortie',
      leftWith: 'Sortie avec',
      holdReason: 'Motif de l’attente',
      otherContacts: 'Appeler aussi',
    },
    statuses: {
      pending: 'En attente',
      confirmed: 'Pas encore sur place',
      cancelled: 'Annulé',
      checkedIn: 'Entrée enregistrée',
      didNotBoard: 'N’a pas embarqué',
    },
    whereabouts: {
      expected: 'À venir',
      onTheWay: 'En route',
      onSite: 'Sur place',
      away: 'En sortie',
      gone: 'Départ définitif',
    },
    child: 'Enfant',
    adult: 'Adulte',
    yes: 'Oui',
  },
};
