import { parse } from 'csv-parse/sync';
import { times } from './client';
import { createCamp } from './scenes';

/** A camp, with its organizer's ways to fill and read the roster. */
export async function createDesk(server, details) {
  const scene = await createCamp(server, details);
  const { organizer, path } = scene;
  const roster = (query) => organizer.get(`${path}/roster?${new URLSearchParams(query)}`);

  /** A household with no account. A bare name is an adult. */
  async function add(people, contact) {
    const entered = people.map((person) => (person.name ? person : { name: person, isChild: false }));
    return (await organizer.post(`${path}/households`, { ...contact, people: entered })).items;
  }

  /** "Person 000" and onwards, in that order. */
  async function addCrowd(size) {
    const names = times(size).map((index) => `Person ${String(index).padStart(3, '0')}`);
    const added = [];
    while (names.length > 0) added.push(...(await add(names.splice(0, 100), { name: 'Crowd' })));
    return added;
  }

  async function exported(query = {}) {
    const csv = await organizer.get(
      `${path}/roster.csv?${new URLSearchParams({ language: 'en', ...query })}`,
    );
    return parse(csv, { bom: true, columns: true, delimiter: query.language ? ';' : ',' });
  }

  const names = async (query) => (await roster(query)).items.map(({ personName }) => personName);
  return { ...scene, add, addCrowd, roster, names, exported };
}

/** For `inBrowser`: a desk whose `open` shows its roster. */
export async function deskInBrowser(server, open, details) {
  const desk = await createDesk(server, details);
  return {
    ...desk,
    open: (options) => open({ as: desk.organizer, at: `camps/${desk.camp.id}/roster`, ...options }),
  };
}

export const SEARCH = 'Name, phone or ticket number';
