// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_STEM = 60;

/** A name that every file system takes, though it holds a user's text. The extension is kept. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name
    .slice(0, dot)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return ([...stem].slice(0, LONGEST_STEM).join('').trim() || '_') + name.slice(dot);
}
