import { readFileSync } from 'node:fs';
import { inDays } from './scenes';

/** A valid body for each of a camp's lists. */
export const INPUTS = {
  schedule: { day: inDays(10), start: '10:00', end: '11:00', title: 'Bible study', place: 'Main tent' },
  announcements: { title: 'Welcome', body: 'Supper is at six.', pinned: false },
  songs: {
    number: 12,
    title: 'Évening Light',
    language: 'en',
    key: 'C',
    lyricsChordPro: '[C]Lanterns [F]glow be[G7]side the [Am]lake',
  },
  albums: { title: 'First day' },
  teams: { name: 'Eagles', color: '#2563EB' },
  polls: { question: 'Where to?', options: ['Lake', 'Hill', 'Mill'] },
  messages: { text: 'Hello' },
};

export const add = ({ organizer, path }, list, details) =>
  organizer.post(`${path}/${list}`, { ...INPUTS[list], ...details });

export const TUNE = readFileSync('assets/sample/tune.wav');
export const PHOTO = readFileSync('assets/sample/noon.jpg');

export function formWith(bytes, name = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}
