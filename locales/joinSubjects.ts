type Joined<Subjects> = Subjects extends [infer First, ...infer Rest] ? First & Joined<Rest> : unknown;

/** One language's words. Each subject has sections of its own, and adds to the one section of refusals. */
export const joinSubjects = <Subjects extends { refusal: object }[]>(
  ...subjects: Subjects
): Joined<Subjects> =>
  Object.assign({}, ...subjects, { refusal: Object.assign({}, ...subjects.map(({ refusal }) => refusal)) });
