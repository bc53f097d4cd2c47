/** Characters that a file system or a link would take for something else. */
const UNSAFE = /[\\/:*?"<>|#%\s]+/g;

/** Such as `Piecewise Sam 2027-01-07.jsonl`, which sorts by date in a folder. */
export function backupFileName(date: Date, playerName = ''): string {
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => `${part}`.padStart(2, '0'))
    .join('-');
  return `Piecewise ${playerName} ${day}.jsonl`.replace(UNSAFE, ' ');
}
